import { afterAll, inject } from 'vitest';
import { startServer } from './test-server';

/** Await it at the top of a test file: a server and a database that last until the file ends. */
export async function serverForFile(parts = {}) {
  const server = await startServer(inject('templateUrl'), parts);
  afterAll(server.close);
  return server;
}
