import { expect, test } from 'vitest';
import { createCipher } from './cipher';

const cipher = createCipher(Buffer.alloc(32, 1));

test('a sealed value differs each time, and opens only unchanged and with its key', () => {
  const sealed = cipher.seal('रवि ravi@upi');
  expect(cipher.open(sealed)).toBe('रवि ravi@upi');
  expect(cipher.seal('रवि ravi@upi')).not.toEqual(sealed);
  expect(() => createCipher(Buffer.alloc(32, 2)).open(sealed)).toThrow();
  expect(() => cipher.open(sealed.subarray(0, -1))).toThrow();
});
