// Matching as its rules are worded: every helper is scored, with no index and none of the product's code.

const radians = (degrees) => (degrees * Math.PI) / 180;

function haversineKm(from, to) {
  const chord =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * 6371 * Math.atan2(Math.sqrt(chord), Math.sqrt(1 - chord));
}

function affinity(helper, request) {
  const together = helper.jobs.filter(
    (job) => job.customerId === request.customerId && job.status === 'Completed',
  );
  if (together.some(({ stars }) => stars >= 4)) return 1;
  return together.some(({ categoryId }) => categoryId === request.categoryId) ? 0.5 : 0;
}

const isEligible = (helper, request) =>
  helper.active &&
  helper.id !== request.customerId &&
  helper.categories.includes(request.categoryId) &&
  haversineKm(helper, request) <= helper.radiusKm &&
  helper.jobs.filter(({ status }) => ['Booked', 'Arrived', 'InProgress'].includes(status)).length < 3 &&
  !helper.blockedWith.includes(request.customerId);

const score = (helper, request) =>
  0.4 * (1 - haversineKm(helper, request) / helper.radiusKm) +
  0.3 * (helper.ratingAvg / 5) +
  (0.1 * Math.min(helper.jobsCompleted, 50)) / 50 +
  0.2 * affinity(helper, request);

/** Every eligible helper, best first. */
export const rankPlainly = (helpers, request) =>
  helpers
    .filter((helper) => isEligible(helper, request))
    .map((helper) => ({
      helperId: helper.id,
      score: score(helper, request),
      affinity: affinity(helper, request),
    }))
    .sort((one, other) => other.score - one.score || (one.helperId < other.helperId ? -1 : 1));
