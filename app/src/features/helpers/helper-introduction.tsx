import type { getHelperProfile } from '@oddjobs/core/api/helpers';
import type { Match } from '@oddjobs/core/api/matching';
import type { Answer } from '@oddjobs/core/endpoint';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { MatchReasons } from '../matching/match-reasons';
import { Face } from '../photos/face';
import { useCategoryOptions } from '../requests/use-category-options';
import { HelperRecord } from './helper-card';

interface Props {
  helper: Answer<typeof getHelperProfile>;
  match?: Match;
}

export function HelperIntroduction({ helper, match }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useCategoryOptions(helper.categories);
  return (
    <>
      <Row gap="lg">
        <Face size="xl" person={helper} />
        <Stack grow gap="xs">
          <Text variant="title" heading={2}>
            {helper.name || t('common.formerNeighbour')}
          </Text>
          <HelperRecord helper={helper} distanceKm={match?.distanceKm} />
          <Text variant="small" tone="inkSoft">
            {t('helpers.profile.since', { date: format.date(helper.memberSince) })}
          </Text>
        </Stack>
      </Row>
      {match && <MatchReasons role="customer" reasons={match.reasons} />}
      <Section title={t('helpers.profile.about')}>
        <Text>{helper.bio}</Text>
        <Row wrap>
          {categories.map(({ value, ...category }) => (
            <Tag key={value} tone="info" {...category} />
          ))}
        </Row>
      </Section>
    </>
  );
}
