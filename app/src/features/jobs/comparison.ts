import type { Match } from '@oddjobs/core/api/matching';
import type { Offer } from '@oddjobs/core/api/offers';

export type Bid = Match & { offer: Offer };

export const hasActiveOffer = (match: Match): match is Bid => match.offer?.state === 'Active';

/** The offers that can be accepted, cheapest first. Equal prices keep the order of the matches. */
export const activeBids = (matches: Match[]) =>
  matches.filter(hasActiveOffer).sort((one, other) => one.offer.amountPaise - other.offer.amountPaise);
