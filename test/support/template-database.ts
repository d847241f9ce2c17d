import { createTemplate } from './test-server';

export default async function setUp(project) {
  const template = await createTemplate();
  project.provide('templateUrl', template.url);
  return template.drop;
}
