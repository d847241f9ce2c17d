import { changePassword, getMe, resetPassword, signIn, signOut } from '@oddjobs/core/api/accounts';
import { SOCKET_SIGNED_OUT } from '@oddjobs/core/api/socket';
import { expect, test } from 'vitest';
import { connect } from '../../../dev/server/people/person';
import { DAY, mailedCode, outcome } from '../../support/checks';
import { newCustomer, PASSWORD as password } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { dial, openSocket } from '../../support/socket';
import { erase, suspend } from './cast';

const server = await serverForFile();

const signInAs = ({ email }) => server.nobody.call(signIn, { body: { email, password } });

const endings = {
  'signing out': (user) => user.call(signOut),
  suspension: (user) => suspend(server, user),
  deletion: erase,
  async 'a new password on another phone'(user) {
    const { token } = await signInAs(user);
    await connect(server.url, token).call(changePassword, {
      body: { password, newPassword: 'monsoon came early' },
    });
  },
  'the 180th day': () => server.passTime(180 * DAY),
};

test.for(Object.keys(endings))('%s closes the socket, and the token opens nothing again', async (ending) => {
  const user = await newCustomer(server);
  const socket = await openSocket(server.url, user.token);
  await endings[ending](user);
  expect((await socket.closed).code).toBe(SOCKET_SIGNED_OUT);

  await expect((await dial(server.url)).signIn(user.token)).rejects.toThrow(
    `Closed with ${SOCKET_SIGNED_OUT}`,
  );
  expect(await outcome(user.call(getMe))).toBe('signInRequired');
});

test('neither the password nor a reset code brings a suspended or a deleted user back', async () => {
  async function waysBackAfter(ending) {
    const user = await newCustomer(server);
    const body = { email: user.email, code: await mailedCode(server, user), newPassword: password };
    await ending(user);
    return [await outcome(signInAs(user)), await outcome(server.nobody.call(resetPassword, { body }))];
  }
  expect(await waysBackAfter(endings.suspension)).toEqual(['accountSuspended', 'accountSuspended']);
  expect(await waysBackAfter(erase)).toEqual([{ password: 'signInWrong' }, { code: 'resetCodeWrong' }]);
});

test('each sign-in gets a new token of 256 bits, which counts only as a bearer header', async () => {
  const user = await newCustomer(server);
  const { token } = await user.call(signIn, { body: { email: user.email, password } });
  expect(token).not.toBe(user.token);
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);

  const headers = { authorization: token, cookie: `token=${token}` };
  expect((await server.nobody.send(`/me?token=${token}&access_token=${token}`, { headers })).status).toBe(
    401,
  );
});
