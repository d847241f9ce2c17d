import { once } from 'node:events';
import { createServer } from 'node:http';
import { jobAt, photo } from '../../support/scenes';
import { createTemplate, listenOn } from '../../support/test-server';

// A process of its own, since Jest would load the server's modules as if they were React Native's.

const database = await createTemplate();
const server = await listenOn(database.url);

/** Answers `/Booked` with a job that has been taken that far. */
const scenes = createServer(({ url }, response) => {
  response.setHeader('connection', 'close');
  jobAt(server, url.slice(1)).then(
    (job) => response.end(JSON.stringify(job)),
    (error) => response.writeHead(500).end(String(error)),
  );
}).listen(0, '127.0.0.1');
await once(scenes, 'listening');

if (process.connected) {
  process.send({
    apiUrl: server.url,
    scenesUrl: `http://127.0.0.1:${scenes.address().port}`,
    photoUri: `data:image/jpeg;base64,${photo.toString('base64')}`,
  });
  await once(process, 'disconnect');
}
scenes.close();
await server.close().finally(database.drop);
