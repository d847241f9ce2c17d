// Screens lower in the stack, and other tabs, stay in the page. These find only what the user can reach.

const byRole = (role) => (page, name) => page.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const link = byRole('link');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const tab = byRole('tab');

/** A row is named by all that it says, so this takes any part of that. */
export const row = (page, words) => page.getByRole('button', { name: words });

export const text = (page, words) =>
  page.getByText(words).and(page.locator(':visible:not([aria-hidden="true"] *)'));

/** Field errors, toasts and the offline banner. */
export const alerts = (page) => page.getByRole('alert');

/** Types into each field, by its label. */
export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}
