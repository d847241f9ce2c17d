import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createBrotliDecompress } from 'node:zlib';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from '../../platform/database/database';
import { serverFile } from '../../platform/server-file';

const FILE = serverFile('data/places.tsv.br');
const BATCH_BYTES = 256 * 1024;

async function fingerprint() {
  const hash = createHash('sha256');
  await pipeline(createReadStream(FILE), hash);
  return hash.digest('hex');
}

/** PostgreSQL splits the lines, which scripts/gazetteer/lines.ts wrote, so that no row passes through our heap. */
const insertLines = (db: Database, lines: string) =>
  sql`
    with line as materialized (
      select (select coalesce(max(id), 0) from places) + number as id, string_to_array(text, E'\t') as field
      from string_to_table(${lines}, E'\n') with ordinality as line (text, number)
    ), place as (
      insert into places (id, state, district, city, lat, lng, kind, reach_km, prominence, name)
      select id, field[1], field[2], nullif(field[3], ''), field[4]::real, field[5]::real,
        field[6]::place_kind, field[7]::smallint, field[9]::real, field[10]
      from line
    )
    insert into place_keys (place_id, urban, key, looseness)
    select id, field[8]::boolean, key, looseness::smallint
    from line, unnest(string_to_array(field[11], ','), string_to_array(field[12], ',')) as form (key, looseness)
  `.execute(db);

const insertFile = (db: Database) =>
  pipeline(
    createReadStream(FILE),
    createBrotliDecompress({ chunkSize: BATCH_BYTES }).setEncoding('utf8'),
    async (chunks: AsyncIterable<string>) => {
      let unfinished = '';
      for await (const chunk of chunks) {
        const text = unfinished + chunk;
        const end = text.lastIndexOf('\n');
        unfinished = text.slice(end + 1);
        if (end > 0) await insertLines(db, text.slice(0, end));
      }
    },
  );

/** Loads the gazetteer if its file has changed. Running servers search the old one until the new one is whole. */
export async function loadPlaces(db: Database, log: Logger): Promise<void> {
  const sha256 = await fingerprint();
  await db.transaction().execute(async (tx) => {
    await sql`lock table gazetteer_file in exclusive mode`.execute(tx);
    const loaded = await tx.selectFrom('gazetteerFile').select('sha256').executeTakeFirst();
    if (loaded?.sha256 === sha256) return;

    log.info('Loading the places of India. This happens once, and takes a few seconds');
    const started = performance.now();
    for (const table of ['gazetteerFile', 'placeKeys', 'places'] as const)
      await tx.deleteFrom(table).execute();
    await insertFile(tx);
    await tx.insertInto('gazetteerFile').values({ sha256 }).execute();
    await sql`analyze places, place_keys`.execute(tx);
    log.info(`Loaded the places in ${((performance.now() - started) / 1000).toFixed(1)} s`);
  });
}
