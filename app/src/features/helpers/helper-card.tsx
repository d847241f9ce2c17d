import type { HelperCard as Helper } from '@oddjobs/core/api/helpers';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Rating } from '../../ui/stars';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Face } from '../photos/face';

interface HelperRecordProps {
  helper: Helper;
  distanceKm?: number | null;
}

/** Rating, jobs done, distance and the ID badge. */
export function HelperRecord({ helper, distanceKm }: HelperRecordProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const jobs = t('helpers.jobs', { count: helper.jobsCompleted });
  return (
    <Row wrap gap="md" style={{ rowGap: space.xs }}>
      <Rating average={helper.ratingAvg} count={helper.ratingCount} />
      <Text variant="small" tone="inkSoft">
        {typeof distanceKm === 'number' ? `${jobs} · ${format.distance(distanceKm)}` : jobs}
      </Text>
      {helper.idChecked && <Tag tone="good" icon={BadgeCheck} label={t('helpers.idChecked')} />}
    </Row>
  );
}

interface HelperCardProps extends HelperRecordProps {
  onPress?: () => unknown;
  chevron?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

export function HelperCard({ helper, distanceKm, children, ...row }: HelperCardProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={helper.name || t('common.formerNeighbour')}
      leading={<Face size="lg" person={helper} />}
      {...row}
    >
      <HelperRecord helper={helper} distanceKm={distanceKm} />
      {children}
    </ListRow>
  );
}
