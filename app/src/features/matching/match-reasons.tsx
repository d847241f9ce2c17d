import type { MatchReason } from '@oddjobs/core/api/matching';
import type { Role } from '@oddjobs/core/job-flow';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Why two people were matched, worded for the one who reads it. */
export function MatchReasons({ reasons, role }: { reasons: MatchReason[]; role: Role }) {
  const { t } = useTranslation();
  if (reasons.length === 0) return null;
  // True of every match, so it is said only when there is nothing better.
  const telling = reasons.filter((reason, index) => reason !== 'doesThisWork' || index === 0);
  return (
    <Row wrap align="baseline" style={{ rowGap: 0 }}>
      <Text variant="label" tone="inkSoft">
        {t(`matching.why.${role}.title`)}
      </Text>
      <Text variant="small">{telling.map((reason) => t(`matching.why.${role}.${reason}`)).join(' · ')}</Text>
    </Row>
  );
}
