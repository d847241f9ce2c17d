import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { districtRenamer } from './districts';
import { entriesOf } from './entries';
import { linesOf } from './lines';
import { placePins } from './pins';
import { fetchSources } from './sources';
import { describeTowns } from './towns';

const folder = mkdtempSync(join(tmpdir(), 'gazetteer-'));
try {
  const sources = fetchSources(folder);
  const pins = placePins(sources);
  const towns = describeTowns(sources, pins);
  const renameDistrict = districtRenamer(towns);
  const lines = linesOf(entriesOf(towns.map(renameDistrict), pins.map(renameDistrict), sources.pinPoints));
  const file = brotliCompressSync(`${lines.join('\n')}\n`);
  writeFileSync(new URL('../../data/places.tsv.br', import.meta.url), file);
  console.log(`Wrote ${lines.length} places in ${(file.length / 1e6).toFixed(2)} MB`);
} finally {
  rmSync(folder, { recursive: true });
}
