import { useEffect, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

// While one modal is sliding away, iOS ignores a call to present or dismiss another, and the app looks frozen.
// Neither an unmounted Modal nor the photo picker tells when it has gone, so this waits out the animation.
const LEAVING_MS = 500;
const takesTurns = Platform.OS === 'ios';

let lastOneGone = Promise.resolve();

/** Call as a modal starts to leave. It resolves once the next may come or go. */
export function letModalLeave() {
  if (takesTurns) lastOneGone = new Promise((resolve) => setTimeout(resolve, LEAVING_MS));
  return lastOneGone;
}

/** A Modal's `visible`: true once it is wanted and the one before it has gone. */
export function useModalTurn(wanted: boolean) {
  const [hasTurn, setHasTurn] = useState(false);
  const visible = wanted && (hasTurn || !takesTurns);

  // A layout effect, so that it precedes the wait of a modal that opens in the same render.
  useLayoutEffect(() => {
    if (visible) return () => void letModalLeave();
  }, [visible]);

  useEffect(() => {
    if (!wanted) return;
    let waiting = true;
    void lastOneGone.then(() => waiting && setHasTurn(true));
    return () => {
      waiting = false;
      setHasTurn(false);
    };
  }, [wanted]);

  return visible;
}
