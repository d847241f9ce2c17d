import { createTemplate } from '../../support/test-server';
import exportApp from './export-app';

async function prepareDatabase() {
  const template = await createTemplate();
  process.env.TEMPLATE_DATABASE_URL = template.url;
  return template.drop;
}

/** Prepares the database and the app side by side. If one fails, the other is still cleared away. */
export default async function setUp() {
  const preparations = [prepareDatabase(), exportApp()];
  const outcomes = await Promise.allSettled(preparations);
  const clearAway = () => Promise.all(outcomes.map(({ value: clear }) => clear?.()));
  if (outcomes.some(({ status }) => status === 'rejected'))
    await Promise.all(preparations).finally(clearAway);
  return clearAway;
}
