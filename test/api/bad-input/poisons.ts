import fc from 'fast-check';

/** `FUZZ_SEED=7 FUZZ_RUNS=100 npx vitest run bad-input` looks further than `npm test` has time to. */
export const runs = {
  seed: Number(process.env.FUZZ_SEED ?? 8),
  numRuns: Number(process.env.FUZZ_RUNS ?? 8),
  unbiased: true,
  endOnFailure: true,
};

const json = (values) => values.map((value) => JSON.stringify(value));

/** What PostgreSQL, a pattern, a page or a header would not take as plain text. */
const oddPiece = fc.constantFrom(
  ...['\0', '\ud800', '\udfff', '\uffff', '\u202e', '\u200b', '\r\n', ' ', 'ﷺ', 'İ', '😀', '\u0301', '१'],
  ...["'", '"', '\\', '%', '_', '$1', '{', '{{name}}', '$t(x)', '(', '[', '*', ':', ',', '&', '<b>', '../'],
);

const ids = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', '-'.repeat(36)];
const words = ['', 'null', 'undefined', '__proto__', 'constructor', 'toString', 'NaN', 'Infinity'];

const numbers = fc.constantFrom(
  ...['0', '-0', '-1', '0.5', '90', '-90', '180', '-180', '5e-324', '1e-200', '1e308', '1e999', '-1e999'],
  ...['2147483647', '2147483648', '9007199254740993', '9'.repeat(400)],
);

const dates = fc.constantFrom(
  '0000-01-01',
  '0001-01-01',
  '1900-02-29',
  '2027-02-30',
  '2999-12-31',
  '9999-12-31',
  '+275760-09-13',
);
const times = fc.constantFrom(
  '00:00:00+23:59',
  '23:59:59-23:59',
  '23:59:60Z',
  '24:00:00Z',
  `00:00:00.${'9'.repeat(99)}Z`,
);

/** Text that stays close to the valid one, so that it gets past the first check. */
function badText(valid) {
  const spliced = fc
    .tuple(fc.nat(valid.length), fc.nat(1), oddPiece)
    .map(([at, cut, piece]) => valid.slice(0, at) + piece + valid.slice(at + cut));
  const repeated = fc
    .tuple(oddPiece, fc.constantFrom(1, 12, 80, 300, 2001))
    .map(([piece, count]) => piece.repeat(count));
  const swapped = (pattern, others) =>
    pattern.test(valid)
      ? [{ weight: 2, arbitrary: others.map((other) => valid.replace(pattern, other)) }]
      : [];
  return fc.oneof(
    spliced,
    repeated,
    fc.constantFrom(...words, valid.slice(0, -1), valid.toUpperCase(), valid + valid),
    ...swapped(/[\da-f-]{36}/, fc.constantFrom(...ids)),
    ...swapped(/^\d{4}-\d\d-\d\d/, dates),
    ...swapped(/(?<=T)[\d:.]+Z/, times),
    ...swapped(/^[\d,.]+$/, numbers),
  );
}

const wrongType = fc.constantFrom(
  ...['null', 'true', '7', '"7"', '[]', '{}', '[null]', '{"length":1e9}', '{"toString":1}'],
  ...['{"__proto__":{"polluted":true}}', '{"constructor":{"prototype":{"polluted":true}}}'],
  '['.repeat(9000) + ']'.repeat(9000),
  `${'{"a":'.repeat(9000)}0${'}'.repeat(9000)}`,
);

/** As JSON text, since no JavaScript value is written as 1e999 or with a `__proto__` of its own. */
export function badJson(valid) {
  if (typeof valid === 'string') return fc.oneof(wrongType, { weight: 3, arbitrary: json(badText(valid)) });
  if (typeof valid === 'number') return fc.oneof(wrongType, { weight: 3, arbitrary: numbers });
  return wrongType;
}

/** A lone surrogate goes as the bytes that a careless encoder would give it. */
const escaped = (text) => encodeURIComponent(text.toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');

/** One value of a path, a query or a form, as it is written there. */
export const badEscape = (name, valid) =>
  fc.oneof(fc.constantFrom('%', '%E0%A4', '%C0%80', `1&${name}=2`, `&${name}[a]=1`, '&__proto__=1'), {
    weight: 4,
    arbitrary: badText(String(valid)).map(escaped),
  });

/** Every text is tried with these two, whatever the seed. */
export const unstorable = {
  json: (valid) => (typeof valid === 'string' ? json([`${valid}\0`, `${valid}\ud800`]) : []),
  escaped: (valid) => [`${valid}\0`, `${valid}\ud800`].map(escaped),
};
