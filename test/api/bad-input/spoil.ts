import { crc32 } from 'node:zlib';
import { cloneDeep, get, set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { written } from '../access/routes';
import { badEscape, badJson, runs, unstorable } from './poisons';

const MARK = 'SPOILED';

const pathsIn = (value, path) => [
  path,
  ...(typeof value === 'object' ? Object.keys(value ?? {}) : []).flatMap((key) =>
    pathsIn(value[key], `${path}.${key}`),
  ),
];

/** Each place in an input that holds a value, such as `params.orderId`, `body` or `body.details.ifsc`. */
export const partsOf = (route, { query, body }) => [
  ...(route.match(/(?<=\{)\w+/g) ?? []).map((name) => `params.${name}`),
  ...Object.keys(query).map((name) => `query.${name}`),
  ...(body ? pathsIn(body, 'body') : []),
];

export function spoiled(route, input, part, poison) {
  const request = written(route, set(cloneDeep(input), part, MARK));
  return part.startsWith('body')
    ? { ...request, body: request.body.replace(`"${MARK}"`, () => poison) }
    : { ...request, url: request.url.replace(MARK, () => poison) };
}

/** Runs `check` on poisons for one part of an input. Its name goes into the seed, so that parts get different ones. */
export function forPoisons(name, input, part, check) {
  const valid = get(input, part);
  const [poisons, fixed] = part.startsWith('body')
    ? [badJson(valid), unstorable.json(valid)]
    : [badEscape(part.split('.')[1], valid), unstorable.escaped(valid)];
  return fc.assert(fc.asyncProperty(poisons, check), {
    ...runs,
    seed: crc32(name + part, runs.seed),
    numRuns: runs.numRuns + fixed.length,
    examples: fixed.map((poison) => [poison]),
  });
}
