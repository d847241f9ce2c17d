import { reversePlace } from '@oddjobs/core/api/places';
import type { Point } from '@oddjobs/core/geo';
import { useRef, useState } from 'react';
import { useApi } from '../../api/connection';
import { codeOf } from '../../api/failure';
import { useRefresh } from '../../api/use-refresh';
import { useDevice, type Position } from '../../device/device';

type Outcome = Position | { outcome: 'outsideIndia' };

/** Finds where the phone is, on request. */
export function useOwnPosition(onFound: (point: Point) => void, onFailed: () => void) {
  const device = useDevice();
  const { call } = useApi();
  const refresh = useRefresh();
  const [state, setState] = useState<Exclude<Outcome['outcome'], 'found'> | 'locating'>();
  const latestAsk = useRef(0);

  async function locateInIndia(): Promise<Outcome> {
    const position = await device.locate();
    if (position.outcome !== 'found') return position;
    const input = { query: position.point };
    try {
      await refresh.put(reversePlace, await call(reversePlace, input), input);
    } catch (failure) {
      // With no network the point is still good, and gets its name later.
      if (codeOf(failure) === 'outsideIndia') return { outcome: 'outsideIndia' };
    }
    return position;
  }

  async function locate() {
    const ask = ++latestAsk.current;
    setState('locating');
    const position = await locateInIndia();
    if (ask !== latestAsk.current) return;
    setState(position.outcome === 'found' ? undefined : position.outcome);
    if (position.outcome === 'found') onFound(position.point);
    else onFailed();
  }

  /** A fix that comes late must not move a pin that the user has placed meanwhile. */
  function dismiss() {
    latestAsk.current++;
    setState(undefined);
  }

  return {
    locate,
    dismiss,
    locating: state === 'locating',
    failure: state === 'locating' ? undefined : state,
  };
}
