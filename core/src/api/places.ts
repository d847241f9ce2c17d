import * as z from 'zod';
import { endpoint } from '../endpoint';
import { point, queryNumber } from '../fields/common';
import { text } from '../fields/text';
import { lengths } from '../limits';

const place = z.object({ lat: z.string(), lon: z.string(), display_name: z.string() });

export type Place = z.input<typeof place>;

const position = z.object({ lat: queryNumber(point.shape.lat), lng: queryNumber(point.shape.lng) });

const placeQuery = position.partial().extend({ q: text(lengths.placeQuery, 'placeQueryLength') });

export const searchPlaces = endpoint({
  method: 'GET',
  path: '/geo/search',
  summary: 'Places that fit a typed address, best first. A position ranks near ones first',
  query: placeQuery,
  response: z.array(place),
});

export const findCity = endpoint({
  method: 'GET',
  path: '/geo/city',
  summary: 'The city that a typed address names: where to open the map when the search finds nothing',
  query: placeQuery,
  response: z.object({ city: place.nullable() }),
});

export const reversePlace = endpoint({
  method: 'GET',
  path: '/geo/reverse',
  summary: 'The nearest place to a position in India',
  query: position,
  response: place,
});
