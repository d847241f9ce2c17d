import { getOperatorContact, legalPaths } from '@oddjobs/core/api/legal';
import { en } from '@oddjobs/core/texts/en/index';
import { hi } from '@oddjobs/core/texts/hi/index';
import { expect, test } from 'vitest';
import { serverForFile } from '../../support/server-for-file';

const operatorContact = { name: 'Rao & <b>Sons</b>', email: 'help@example.com', phone: '+91 80 4000 1234' };
const server = await serverForFile({ operatorContact });

const read = async (path, language = 'en-IN') =>
  (await server.nobody.send(path, { headers: { 'accept-language': language } })).text();

test("anyone can ask for the operator's contact", async () => {
  expect(await server.nobody.call(getOperatorContact)).toEqual(operatorContact);
});

test.for(Object.entries(legalPaths))('%s is a public page in both languages', async ([page, path]) => {
  const english = await read(path);
  expect(english).toContain(`<h1>${en.legal[page].title}</h1>`);
  expect(english).toContain('Rao &amp; &lt;b>Sons');
  expect(english).toContain('href="tel:+918040001234"');

  const hindi = await read(path, 'hi');
  for (const paragraph of hi.legal[page].sections.flatMap(({ paragraphs }) => paragraphs)) {
    expect(hindi).toContain(`<p>${paragraph}</p>`);
  }
});

test.for([
  ['/terms', 'mr-IN,hi-IN;q=0.9,en;q=0.8', 'hi'],
  ['/terms', 'hi;q=0.5,en-GB', 'en'],
  ['/terms', 'ta', 'en'],
  ['/terms?language=en', 'hi', 'en'],
  ['/terms?language=hi', 'en', 'hi'],
  ['/terms?language=<b>', 'en', 'en'],
])('%s for a browser that takes %s is in %s', async ([path, accepted, language]) => {
  expect(await read(path, accepted)).toContain(`<html lang="${language}">`);
});
