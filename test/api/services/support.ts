import { randomUUID } from 'node:crypto';
import { sendMessage } from '@oddjobs/core/api/chat';
import { getThread } from '@oddjobs/core/api/matching';
import { registerDevice } from '@oddjobs/core/api/notifications';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect } from 'vitest';
import { openSocket } from '../../support/socket';

/** For what a background task brings about. */
export const eventually = (read) => expect.poll(read, { timeout: 45_000 });

/** A log that keeps its lines, down to this level. */
export function keptLog(level = 'debug') {
  const lines = [];
  return { lines, log: pino({ level }, { write: (line) => lines.push(JSON.parse(line)) }) };
}

export const say = (person, matchId, text = 'Is ten o’clock good?') =>
  person.call(sendMessage, { params: { matchId }, body: { key: randomUUID(), text } });

export const channelOf = async (person, matchId) =>
  (await person.call(getThread, { params: { matchId } })).channel;

/** A socket on which the person has the chat open. */
export async function watchThread(server, person, matchId) {
  const socket = await openSocket(server.url, person.token);
  await socket.subscribe(await channelOf(person, matchId));
  return socket;
}

export async function addPhone(person, pushToken = `ExponentPushToken[${randomUUID()}]`) {
  await person.call(registerDevice, { body: { pushToken, platform: 'android' } });
  return pushToken;
}

export const phonesOf = async ({ db }, { id }) =>
  (await db.selectFrom('devices').select('pushToken').where('userId', '=', id).execute()).length;

export const queuedTasks = async ({ db }, name) =>
  (await sql`select * from graphile_worker.jobs where task_identifier = ${name}`.execute(db)).rows;
