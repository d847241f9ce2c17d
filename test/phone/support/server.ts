import { connect } from '../../../dev/server/people/person';

const { scenesUrl, ...server } = JSON.parse(process.env.PHONE_TEST_SERVER);

export const { apiUrl, photoUri } = server;

/** The job that test/support/scenes.ts sets up, in a neighbourhood of its own. */
export async function jobAt(stage) {
  const response = await fetch(`${scenesUrl}/${stage}`);
  if (!response.ok) throw new Error(await response.text());
  const job = await response.json();
  const signedIn = (person) => ({ ...person, ...connect(apiUrl, person.token) });
  return { ...job, customer: signedIn(job.customer), helper: signedIn(job.helper) };
}
