import type * as api from '@oddjobs/core/api/helpers';
import { onboardingSteps, type OnboardingStep } from '@oddjobs/core/api/helpers';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse, refuseField } from '@oddjobs/core/errors';
import { snapToGrid } from '@oddjobs/core/geo';
import type { Updateable } from 'kysely';
import type { Context, Tx } from '../../context';
import type { HelperProfiles } from '../../platform/database/tables';
import { enqueue } from '../../platform/queue';
import { transact } from '../../platform/transaction';
import { setPhoto } from '../accounts/details';
import { requirePassword } from '../accounts/passwords';
import { lockUser } from '../accounts/users';
import { notify } from '../notifications/notify';
import { localityAt } from '../places/nearest';
import { DEFAULT_RADIUS_KM, readSettings } from './settings';

type Changes = Updateable<HelperProfiles>;

interface Current {
  user: Awaited<ReturnType<typeof lockUser>>;
  settings: Awaited<ReturnType<typeof readSettings>>;
}

/** Saves one step of the wizard, whether for the first time or as an edit. */
const saveStep = (
  context: Context,
  userId: string,
  step: OnboardingStep,
  change: (tx: Tx, current: Current) => Changes | Promise<Changes>,
) =>
  transact(context, async (tx) => {
    const user = await lockUser(tx, userId);
    const settings = await readSettings(tx.db, userId);
    const stepsBefore = onboardingSteps.indexOf(step);
    if (settings.onboardingStep < stepsBefore) refuse('earlierStepMissing');

    const onboardingStep = Math.max(settings.onboardingStep, stepsBefore + 1);
    const changes = { ...(await change(tx, { user, settings })), onboardingStep };
    const { active } = await tx.db
      .insertInto('helperProfiles')
      .values({ radiusKm: DEFAULT_RADIUS_KM, ...changes, userId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
      .returning('active')
      .executeTakeFirstOrThrow();
    if (active) await enqueue(tx.db, 'matchHelper', { helperId: userId });
    return readSettings(tx.db, userId);
  });

export const saveAbout = (context: Context, userId: string, body: Body<typeof api.saveHelperAbout>) =>
  saveStep(context, userId, 'about', async (tx, { user, settings }) => {
    const isAdult = user.birthday !== null || settings.adultConfirmed || body.adultConfirmed;
    if (!isAdult) refuseField('adultConfirmed', 'adultUnconfirmed');
    await setPhoto(tx, user, body.photoUrl);
    return { bio: body.bio, adultConfirmed: true };
  });

export const saveCategories = (
  context: Context,
  userId: string,
  body: Body<typeof api.saveHelperCategories>,
) => saveStep(context, userId, 'categories', () => body);

export const saveArea = (context: Context, userId: string, body: Body<typeof api.saveHelperArea>) =>
  saveStep(context, userId, 'area', async ({ db }) => {
    const home = snapToGrid(body);
    const homeArea = (await localityAt(db, home)) ?? refuseField('lat', 'pointOutsideIndia');
    return { homeLat: home.lat, homeLng: home.lng, homeArea, radiusKm: body.radiusKm };
  });

export async function savePayout(context: Context, userId: string, body: Body<typeof api.saveHelperPayout>) {
  const { key, details, password } = body;
  if (password !== undefined) await requirePassword(context, userId, password);

  return saveStep(context, userId, 'payout', async (tx, { user }) => {
    const accounts = await tx.db
      .selectFrom('payoutAccounts')
      .select('key')
      .where('userId', '=', userId)
      .execute();
    if (accounts.some((account) => account.key === key)) return {};
    if (user.isHelper && password === undefined) refuseField('password', 'passwordRequired');

    const { id: payoutAccountId } = await tx.gateway.createPayoutAccount(tx, { userId, key, details });
    if (user.isHelper) {
      await notify(tx, { userId, kind: 'payoutChanged' });
      return { payoutAccountId };
    }
    await tx.db.updateTable('users').set({ isHelper: true }).where('id', '=', userId).execute();
    return { payoutAccountId, active: true };
  });
}

export const setActive = (context: Context, userId: string, active: boolean) =>
  saveStep(context, userId, 'payout', (_, { user }) =>
    user.isHelper ? { active } : refuse('earlierStepMissing'),
  );
