import { readdir, readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { axeFindings } from '../support/axe';
import { animationsEnded, layoutFaults, topLayer, wordsOn } from './in-page';

const APP = new URL('../../../app/src/', import.meta.url);
const REGISTRATION = /(\w+): \{\s*component:|<Tab\.Screen\s+name="(\w+)"/g;

/** What Hindi, too, writes in Latin letters: addresses, ids, names of things, and the gazetteer's places. */
const LATIN_IN_HINDI = [
  /\S*@\S+|[\da-f-]{36}|DEMO\d+/g,
  /Odd Jobs( Demo( \(do not pay\))?)?|English|\b(UPI|IFSC|UTR|QR|ID|NEFT)\b/g,
  /[\w ,]*Bengaluru[\w ,]*|[\w ]*Koramangala[\w ]*/g,
];

const hasEnglish = (words) =>
  /[a-z]/i.test(LATIN_IN_HINDI.reduce((rest, latin) => rest.replace(latin, ''), words));

/** Read from the source, since Node cannot import a screen. Tabs is only the frame of the four tabs. */
export async function registeredRoutes() {
  const files = (await readdir(APP, { recursive: true })).filter((file) =>
    /(routes\.ts|^navigation.*\.tsx)$/.test(file),
  );
  const sources = await Promise.all(files.map((file) => readFile(new URL(file, APP), 'utf8')));
  const names = Array.from(sources.join().matchAll(REGISTRATION), ([, screen, tab]) => screen ?? tab);
  return new Set(names.filter((name) => name !== 'Tabs'));
}

/** A fault does not end the tour, so that one run shows them all. `abridged` are users' own words. */
export function createInspector({ t, language, abridged }) {
  const visited = new Set();

  /** A stop is named "Route" or "Route: state". Its landmark shows that the page has got there. */
  async function inspect(stop, landmark) {
    const page = landmark.page();
    await expect(landmark.first(), stop).toBeVisible();
    await expect(page.getByRole('progressbar', { name: t('ui.loading'), exact: true })).toHaveCount(0);
    await page.evaluate(animationsEnded);

    const layer = await page.evaluateHandle(topLayer);
    const english = language === 'hi' ? (await layer.evaluate(wordsOn)).filter(hasEnglish) : [];
    const found = [
      ...(await axeFindings(page, layer)).filter(({ impact }) => ['serious', 'critical'].includes(impact)),
      ...(await layer.evaluate(layoutFaults, abridged)),
      ...english.map((words) => `English: ${words}`),
    ];
    expect.soft(found, stop).toEqual([]);
    visited.add(stop.replace(/:.*/, ''));
  }

  return { inspect, visited };
}
