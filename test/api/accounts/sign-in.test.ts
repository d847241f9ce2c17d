import { randomUUID } from 'node:crypto';
import * as api from '@oddjobs/core/api/accounts';
import { describe, expect, test } from 'vitest';
import { connect } from '../../../dev/server/people/person';
import { DAY, MINUTE, outcome, mailedCode } from '../../support/checks';
import { newCustomer } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
server.clock.stop();

const NEW_PASSWORD = 'monsoon comes late';
const signIn = ({ email, password }) => server.nobody.call(api.signIn, { body: { email, password } });
const anotherPhone = async (user) => connect(server.url, (await signIn(user)).token);
const signUp = (details) => outcome(newCustomer(server, details));

describe('creating an account', () => {
  test('tidies the email and phone, keeps the name, and stores no secret in the clear', async () => {
    const user = await newCustomer(server, {
      name: 'आशा',
      email: ' Asha@Example.COM ',
      phone: '098765 43210',
    });
    expect(await user.call(api.getMe)).toEqual({
      id: user.id,
      authUid: user.authUid,
      name: 'आशा',
      email: 'asha@example.com',
      phone: '+919876543210',
      birthday: null,
      photoUrl: null,
      isHelper: false,
      language: 'en',
      createdAt: server.clock.now().toISOString(),
    });
    expect(await signUp({ email: 'ASHA@example.com' })).toEqual({ email: 'emailTaken' });

    const stored = await server.db
      .selectFrom('users')
      .innerJoin('sessions', 'sessions.authUid', 'users.authUid')
      .select(['passwordHash', 'tokenHash'])
      .where('users.id', '=', user.id)
      .executeTakeFirst();
    expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
    expect([stored.tokenHash.toString(), stored.tokenHash.toString('base64url')]).not.toContain(user.token);
  });

  test('names every bad field at once, and a blank birthday is not one', async () => {
    expect(await signUp({ name: '', email: 'asha', password: 'short', phone: '12', birthday: '' })).toEqual({
      name: 'nameRequired',
      email: 'emailInvalid',
      password: 'passwordLength',
      phone: 'phoneInvalid',
    });
  });

  test.each([
    ['zqxjkvb', { password: 'passwordLength' }],
    ['zqxjkvbw', 'ok'],
    ['zq'.repeat(64), 'ok'],
    [`${'zq'.repeat(64)}x`, { password: 'passwordLength' }],
    ...[
      'password',
      'Password1',
      '12345678',
      '123456789',
      '11111111',
      'qwertyuiop',
      'iloveyou',
      'abcd1234',
    ].map((common) => [common, { password: 'passwordCommon' }]),
  ])('the password %s: %j', async (password, expected) => {
    expect(await signUp({ password })).toEqual(expected);
  });

  test('takes someone from the midnight in India on which they turn 18', async () => {
    const year = server.clock.now().getUTCFullYear() + 1;
    const birthday = `${year - 18}-03-15`;
    server.clock.advance(new Date(`${year}-03-14T18:29:59.999Z`) - server.clock.now());
    expect(await signUp({ birthday })).toEqual({ birthday: 'tooYoung' });
    server.clock.advance(1);
    expect(await (await newCustomer(server, { birthday })).call(api.getMe)).toMatchObject({ birthday });
  });

  test('a double tap makes one account', async () => {
    const email = `${randomUUID()}@example.com`;
    const outcomes = await Promise.all([signUp({ email }), signUp({ email })]);
    expect(outcomes).toEqual(expect.arrayContaining(['ok', { email: 'emailTaken' }]));
  });
});

describe('a session', () => {
  test('is refused with the same inline error for a wrong password and an unknown email', async () => {
    const user = await newCustomer(server);
    expect(await outcome(signIn({ ...user, password: 'wrong' }))).toEqual({ password: 'signInWrong' });
    expect(await outcome(signIn({ ...user, email: 'who@example.com' }))).toEqual({ password: 'signInWrong' });
    expect(await outcome(signIn({ ...user, email: ` ${user.email.toUpperCase()}` }))).toBe('ok');
  });

  test('ends alone on signing out, or else after 180 days', async () => {
    const user = await newCustomer(server);
    const tablet = await anotherPhone(user);
    await user.call(api.signOut);
    expect((await user.send('/me')).status).toBe(401);
    server.clock.advance(180 * DAY - 1);
    expect(await outcome(tablet.call(api.getMe))).toBe('ok');
    server.clock.advance(1);
    expect(await outcome(tablet.call(api.getMe))).toBe('signInRequired');
  });
});

describe('editing an account', () => {
  test('changes only what is given, and a new email needs the password', async () => {
    const [user, other] = [await newCustomer(server, { birthday: '1990-08-05' }), await newCustomer(server)];
    const update = (body) => user.call(api.updateMe, { body });
    const { password } = user;
    const email = `${randomUUID()}@example.com`;

    expect(await update({ name: 'Asha R', email: user.email, isHelper: true })).toMatchObject({
      name: 'Asha R',
      birthday: '1990-08-05',
      isHelper: false,
    });
    expect(await outcome(update({ birthday: '2020-01-01' }))).toEqual({ birthday: 'tooYoung' });
    expect(await update({ birthday: null })).toMatchObject({ name: 'Asha R', birthday: null });
    expect(await outcome(update({ email }))).toEqual({ password: 'passwordRequired' });
    expect(await outcome(update({ email, password: 'wrong' }))).toEqual({ password: 'passwordWrong' });
    expect(await outcome(update({ email: other.email, password }))).toEqual({ email: 'emailTaken' });
    await update({ email, password });
    expect(await outcome(signIn({ email, password }))).toBe('ok');
  });

  test('a new password needs the old one, and signs out the other devices', async () => {
    const user = await newCustomer(server);
    const tablet = await anotherPhone(user);
    const change = (password, newPassword) =>
      outcome(user.call(api.changePassword, { body: { password, newPassword } }));

    expect(await change('wrong', NEW_PASSWORD)).toEqual({ password: 'passwordWrong' });
    expect(await change(user.password, 'password')).toEqual({ newPassword: 'passwordCommon' });
    expect(await change(user.password, NEW_PASSWORD)).toBe('ok');
    expect(await outcome(user.call(api.getMe))).toBe('ok');
    expect(await outcome(tablet.call(api.getMe))).toBe('signInRequired');
    expect(await outcome(signIn(user))).toEqual({ password: 'signInWrong' });
    expect(await outcome(signIn({ ...user, password: NEW_PASSWORD }))).toBe('ok');
  });
});

describe('a reset code', () => {
  const wrong = { code: 'resetCodeWrong' };
  const reset = ({ email }, code, newPassword = NEW_PASSWORD) =>
    outcome(server.nobody.call(api.resetPassword, { body: { email, code, newPassword } }));

  test('works once, even when sent twice together, and signs out every device', async () => {
    const user = await newCustomer(server);
    const code = await mailedCode(server, user);
    expect(JSON.stringify(await server.db.selectFrom('passwordResets').selectAll().execute())).not.toContain(
      code,
    );

    expect(await reset(user, code, 'password')).toEqual({ newPassword: 'passwordCommon' });
    expect(await Promise.all([reset(user, code), reset(user, code)])).toEqual(
      expect.arrayContaining(['ok', wrong]),
    );
    expect(await reset(user, code)).toEqual(wrong);
    expect(await outcome(user.call(api.getMe))).toBe('signInRequired');
    expect(await outcome(signIn({ ...user, password: NEW_PASSWORD }))).toBe('ok');
  });

  test.each([
    [15 * MINUTE - 1, 'ok'],
    [15 * MINUTE, wrong],
  ])('after %i ms: %j', async (ms, expected) => {
    const user = await newCustomer(server);
    const code = await mailedCode(server, user);
    server.clock.advance(ms);
    expect(await reset(user, code)).toEqual(expected);
  });

  test.each([
    [4, 'ok'],
    [5, wrong],
  ])('after %i wrong tries: %j, and a new code works', async (tries, expected) => {
    const user = await newCustomer(server);
    const code = await mailedCode(server, user);
    const guess = code.replace(/.$/, (digit) => (Number(digit) + 1) % 10);
    await Promise.all(Array.from({ length: tries }, () => reset(user, guess)));
    expect(await reset(user, code)).toEqual(expected);
    expect(await reset(user, await mailedCode(server, user))).toBe('ok');
  });

  test("is ended by a newer code or a new email, and opens nobody else's account", async () => {
    const [user, other] = [await newCustomer(server), await newCustomer(server)];
    const [older, newer] = [await mailedCode(server, user), await mailedCode(server, user)];
    expect(await reset(user, older)).toEqual(wrong);
    expect(await reset(other, newer)).toEqual(wrong);
    const moved = await user.call(api.updateMe, {
      body: { email: 'moved@example.com', password: user.password },
    });
    expect(await reset(moved, newer)).toEqual(wrong);
  });

  test('for an unknown email gets the same answers and no mail', async () => {
    const unknown = { email: 'nobody@example.com' };
    expect(await mailedCode(server, unknown)).toBeUndefined();
    expect(await reset(unknown, '12345678')).toEqual(wrong);
  });
});
