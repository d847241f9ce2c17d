import type { Database } from '../../platform/database/database';

const beforeOnboarding = {
  bio: '',
  adultConfirmed: false,
  categories: [],
  homeLat: null,
  homeLng: null,
  homeArea: null,
  radiusKm: 5,
  payoutAccountId: null,
  payoutMasked: null,
  onboardingStep: 0,
  ratingAvg: 0,
  ratingCount: 0,
  jobsCompleted: 0,
  active: false,
};

export const DEFAULT_RADIUS_KM = beforeOnboarding.radiusKm;

export async function readSettings(db: Database, userId: string) {
  const settings = await db
    .selectFrom('helperProfiles')
    .leftJoin('payoutAccounts', 'payoutAccounts.id', 'payoutAccountId')
    .selectAll('helperProfiles')
    .select('masked as payoutMasked')
    .where('helperProfiles.userId', '=', userId)
    .executeTakeFirst();
  return settings ?? { ...beforeOnboarding, userId };
}
