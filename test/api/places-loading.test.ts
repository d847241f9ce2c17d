import { loadPlaces } from '@oddjobs/server/features/places/load';
import { localityAt } from '@oddjobs/server/features/places/nearest';
import { keyOfName } from '@oddjobs/server/features/places/spelling';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/server-for-file';

const { db } = await serverForFile();

const countPlaces = () => db.selectFrom('places').select(db.fn.countAll().as('count')).executeTakeFirst();

test('the data file was built with the present spelling rules (if not: npm run build:gazetteer)', async () => {
  const places = await db
    .selectFrom('places')
    .innerJoin('placeKeys', 'placeId', 'id')
    .select(['name', db.fn.agg('array_agg', ['key']).as('keys')])
    .where('urban', '=', true)
    .where('name', 'not like', '%(%')
    .groupBy('id')
    .execute();
  expect(places.length).toBeGreaterThan(10_000);
  expect(places.filter(({ name, keys }) => !keys.includes(keyOfName(name))).slice(0, 5)).toEqual([]);
});

test('the places are loaded again only when their file has changed, by one of two servers', async () => {
  const said = [];
  const log = pino({}, { write: (line) => said.push(JSON.parse(line).msg) });
  const before = await countPlaces();
  expect(before.count).toBeGreaterThan(160_000);

  await loadPlaces(db, log);
  expect(said).toEqual([]);

  await db.updateTable('gazetteerFile').set({ sha256: 'of an older file' }).execute();
  await Promise.all([loadPlaces(db, log), loadPlaces(db, log)]);
  expect(said).toEqual([expect.stringContaining('Loading the places'), expect.stringContaining('Loaded')]);
  expect(await countPlaces()).toEqual(before);
  expect(await localityAt(db, { lat: 12.9352, lng: 77.6245 })).toBe('Koramangala, Bengaluru');
});
