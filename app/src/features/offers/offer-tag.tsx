import type { Offer } from '@oddjobs/core/api/offers';
import { useTranslation } from 'react-i18next';
import type { StatusTone } from '../../ui/palette';
import { Tag } from '../../ui/tag';

const tones: Partial<Record<Offer['state'], StatusTone>> = { Active: 'info', Accepted: 'good' };

export function OfferTag({ offer: { state } }: { offer: Offer }) {
  const { t } = useTranslation();
  return <Tag label={t(`offers.states.${state}`)} tone={tones[state]} />;
}
