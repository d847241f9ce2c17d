import type { Page } from '@playwright/test';

// Screens lower in the stack, and other tabs, stay in the page. These find only what the user can reach.

const byRole = (role: Parameters<Page['getByRole']>[0]) => (page: Page, name: string | RegExp) =>
  page.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const link = byRole('link');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const tab = byRole('tab');

/** A row is named by all that it says, so this takes any part of that. */
export const row = (page: Page, words: string | RegExp) => page.getByRole('button', { name: words });

export const checkbox = (page: Page, words: string) => page.getByRole('checkbox', { name: words });

export const text = (page: Page, words: string | RegExp) =>
  page
    .getByText(words)
    .filter({ visible: true })
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]');

/** Field errors, toasts and the offline banner. */
export const alerts = (page: Page) => page.getByRole('alert');

/** Types into each field, by its label. */
export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}
