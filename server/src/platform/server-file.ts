import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const root = dirname(createRequire(import.meta.url).resolve('@oddjobs/server/package.json'));

/** The path of a file in server/, the same from the source and from the built bundle. */
export const serverFile = (path: string) => join(root, path);
