import { findCity, searchPlaces, type Place } from '@oddjobs/core/api/places';
import type { Client } from '@oddjobs/core/client';
import { snapToGrid, type Point } from '@oddjobs/core/geo';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '../../api/connection';

const TYPING_PAUSE_MS = 300;
const SHORTEST_QUERY = 2;

interface Found {
  q: string;
  places: Place[];
  city?: Place | null;
}

/** To the user, a search that failed is one that found nothing: the ways on are the same. */
async function search(call: Client, query: Partial<Point> & { q: string }): Promise<Found> {
  const { q } = query;
  try {
    const places = await call(searchPlaces, { query });
    return places.length > 0 ? { q, places } : { q, places, ...(await call(findCity, { query })) };
  } catch {
    return { q, places: [] };
  }
}

/** Suggests places as the user types. `onNotFound` gets the city that the text names, if that is known. */
export function usePlaceSearch(typed: string, near: Point | null, onNotFound: (city: Place | null) => void) {
  const { call } = useApi();
  const [found, setFound] = useState<Found>();
  const tellNotFound = useEffectEvent(onNotFound);
  const q = typed.trim();
  const active = q.length >= SHORTEST_QUERY;
  const { lat, lng }: Partial<Point> = near ? snapToGrid(near) : {};
  if (!active && found) setFound(undefined);

  useEffect(() => {
    if (!active) return;
    let isLatest = true;
    const timer = setTimeout(() => {
      void search(call, { q, lat, lng }).then((answer) => {
        if (!isLatest) return;
        setFound(answer);
        if (answer.places.length === 0) tellNotFound(answer.city ?? null);
      });
    }, TYPING_PAUSE_MS);
    return () => {
      isLatest = false;
      clearTimeout(timer);
    };
  }, [call, active, q, lat, lng]);

  return {
    // The last suggestions stay while the next are on their way, so that the list does not blink.
    places: found?.places ?? [],
    searching: active && found?.q !== q,
    notFound: found?.places.length === 0,
  };
}
