import { expect, test } from 'vitest';
import { seedDemo } from '../../dev/server/demo/seed';
import { newOperator } from '../support/operator';
import { serverForFile } from '../support/server-for-file';

const server = await serverForFile();

test('the demo leaves the operator a dispute, a transfer and books that balance', async () => {
  await seedDemo(server.url, server.clock);
  const { text } = await (await newOperator(server)).open('/backoffice');
  expect(text).toMatch(/Disputes 1.*Transfers to confirm 1.*The books balance/);
});
