import { createTemplate } from '../../support/test-server';

export default async function setUp() {
  const template = await createTemplate();
  process.env.TEMPLATE_DATABASE_URL = template.url;
  return template.drop;
}
