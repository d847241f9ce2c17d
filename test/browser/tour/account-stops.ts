import { expect } from '@playwright/test';
import { PASSWORD } from '../../support/scenes';
import { pickFiles } from '../support/posting';

export async function signingUp(
  { inspect, alerts, button, field, heading, link, row, tap, back, peek, openTab },
  name,
) {
  await tap('accounts.create.title');
  await inspect('CreateAccount: with problems', alerts);
  await peek('Legal', link('accounts.create.terms'), heading('legal.operator.heading'));

  await link('accounts.signIn.title').click();
  await inspect('SignIn', link('accounts.signIn.forgotPassword'));
  await field('accounts.fields.email').fill('meera@example.com');
  await link('accounts.signIn.forgotPassword').click();
  await inspect('ForgotPassword', button('accounts.reset.sendCode'));
  await peek('ResetPassword', button('accounts.reset.sendCode'), field('accounts.fields.code'));
  await back();
  await link('accounts.create.title').click();

  const details = { name, email: 'meera@example.com', password: PASSWORD, phone: '98765 43210' };
  for (const [key, value] of Object.entries(details)) await field(`accounts.fields.${key}`).fill(value);
  await tap('accounts.create.title');
  for (const card of ['post', 'agree', 'pay', 'earn']) {
    const title = heading(`tutorial.cards.${card}.title`);
    await expect(title).toBeInViewport({ ratio: 1 });
    await title.hover();
    await inspect(`Tutorial: ${card}`, title);
    await tap(card === 'earn' ? 'tutorial.finish' : 'common.next');
  }

  await inspect('Home: empty', heading('home.empty.firstTime'));
  await openTab('PastJobs');
  await inspect('PastJobs: empty', heading('home.past.empty'));
  await openTab('Notifications');
  await inspect('Notifications: empty', heading('notifications.empty'));
  await openTab('Profile');
  await inspect('Profile', row('helpers.wizard.title'));
}

export async function accountSettings({ button, field, heading, peek, peekAtSheet }) {
  await peek('EditDetails', button('profile.details.title'), field('accounts.fields.name'));
  await peek('ChangePassword', button('profile.password.title'), field('profile.password.current'));
  await peek('BlockedPeople: empty', button('safety.blocked.title'), heading('safety.blocked.emptyTitle'));
  await peek('DeleteAccount', button('profile.deletion.title'), field('accounts.fields.password'));
  await peekAtSheet('Profile: sign out', button('accounts.signOut'));
}

export async function becomingAHelper({
  page,
  t,
  inspect,
  button,
  checkbox,
  field,
  heading,
  radio,
  row,
  text,
  tap,
  back,
  peek,
  openTab,
}) {
  await row('helpers.wizard.title').click();
  await pickFiles(page, undefined, t('photos.add'));
  await field('helpers.about.bio').fill(t('helpers.categories.examples.repairs'));
  await checkbox('helpers.about.adult', { years: 18 }).click();
  await inspect('HelperWizard: about', button('photos.change'));
  await tap('common.continue');

  await checkbox('helpers.categories.examples.repairs').click();
  await inspect('HelperWizard: categories', heading('helpers.categories.title'));
  await tap('common.continue');

  await tap('places.useMyLocation');
  await inspect('HelperWizard: area', text('places.tapToMove'));
  await tap('common.continue');

  await radio('helpers.payout.bank').click();
  await inspect('HelperWizard: payout', field('helpers.payout.ifsc'));
  await radio('helpers.payout.upi').click();
  await field('helpers.payout.upiId').fill('meera@okbank');
  await tap('helpers.wizard.finish');

  await peek('NearbyJobs: empty', row('matching.nearby.title'), heading('matching.nearby.empty'));
  await openTab('Profile');
  await inspect('Profile: of a helper', row('helpers.settings.title'));
  await peek('Earnings: empty', button('money.earnings.title'), heading('money.earnings.none'));
  await row('helpers.settings.title').click();
  await peek('EditHelperStep', row('helpers.payout.name'), field('accounts.fields.password'));
  await page.getByRole('switch').click();
  await inspect('HelperSettings', page.getByRole('switch', { checked: true }));
  await back();

  await openTab('Home');
  await inspect('Home: paused', button('home.paused.resume'));
  await peek('NearbyJobs: paused', row('matching.nearby.title'), heading('matching.nearby.paused'));
  await page.context().setOffline(true);
  await inspect('Home: offline', text('shell.offline'));
}
