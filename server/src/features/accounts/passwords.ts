import { hash, verify } from '@node-rs/argon2';
import { refuseField } from '@oddjobs/core/errors';
import { lengths } from '@oddjobs/core/limits';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { Context } from '../../context';
import { findUser } from './users';

const commonPasswords = new Set(
  dictionary['passwords-common'].filter(({ length }) => length >= lengths.password.min),
);

/** Argon2id at OWASP's minimum cost. Keyboards compose accents differently, hence the normal form. */
export const hashSecret = (secret: string) =>
  hash(secret.normalize(), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

/** Takes as long with no hash to compare, so that the time does not tell whether an account exists. */
export async function isSecret(storedHash: string | undefined, secret: string) {
  if (storedHash) return verify(storedHash, secret.normalize());
  await hashSecret(secret);
  return false;
}

export function hashNewPassword(password: string, field: string) {
  if (commonPasswords.has(password.toLowerCase())) refuseField(field, 'passwordCommon');
  return hashSecret(password);
}

/** For changes that someone holding an unlocked phone must not be able to make. */
export async function requirePassword({ db, rates }: Context, userId: string, password: string | undefined) {
  if (password === undefined) refuseField('password', 'passwordRequired');
  const user = await findUser(db, userId);
  await rates.count('passwordsByAccount', user.id);
  if (!(await isSecret(user.passwordHash, password))) refuseField('password', 'passwordWrong');
  await rates.forgive('passwordsByAccount', user.id);
}
