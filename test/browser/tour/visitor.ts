import { expect } from '@playwright/test';
import * as locators from '../support/locators';

/** A page whose controls are found by the keys of their texts, in any language. */
export function visitor(page, t, inspect) {
  const byKey = (find) => (key, values) => find(page, t(key, values));
  const [button, checkbox, field, heading, link, radio, row, text] = [
    locators.button,
    locators.checkbox,
    locators.field,
    locators.heading,
    locators.link,
    locators.radio,
    locators.row,
    locators.text,
  ].map(byKey);
  const dialog = page.getByRole('dialog');

  const tap = (key, values) => button(key, values).click();
  const back = () => tap('common.back');

  async function close() {
    await locators.button(dialog, t('common.close')).click();
    await expect(page.locator('[aria-modal="true"]')).toHaveCount(0);
  }

  return {
    page,
    t,
    inspect,
    dialog,
    button,
    checkbox,
    field,
    heading,
    link,
    radio,
    row,
    text,
    tap,
    back,
    close,
    alerts: locators.alerts(page),
    openTab: (name) => page.getByRole('tab', { name: t(`shell.tabs.${name}`) }).click(),

    /** Opens a screen, inspects it and comes back. */
    async peek(stop, opener, landmark) {
      await opener.click();
      await inspect(stop, landmark);
      await back();
    },

    /** Opens a sheet or dialog, inspects it and closes it. */
    async peekAtSheet(stop, opener) {
      await opener.click();
      await inspect(stop, dialog);
      await close();
    },
  };
}
