import * as z from 'zod';
import { endpoint } from '../endpoint';
import { currentPassword } from '../fields/person';

export const downloadMyData = endpoint({
  method: 'GET',
  path: '/me/data',
  summary: 'All that is stored about the signed-in user, by subject',
  response: z.record(z.string(), z.unknown()),
});

export const deleteAccount = endpoint({
  method: 'POST',
  path: '/me/deletion',
  summary: 'Delete the account. Refused while it has a Booked, Arrived or InProgress job',
  body: z.object({ password: currentPassword }),
});
