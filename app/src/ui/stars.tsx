import { limits } from '@oddjobs/core/limits';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import type { ChoiceProps } from './choice';
import { Icon } from './icon';
import { Row } from './layout';
import { Tag } from './tag';
import { Text } from './text';
import { radius, space } from './theme';
import { Touchable } from './touchable';

const scale = Array.from({ length: limits.stars.max }, (_, index) => index + 1);

function OneStar({ lit, size }: { lit: boolean; size: number }) {
  return <Icon icon={Star} size={size} tone={lit ? 'turmeric' : 'outline'} filled={lit} />;
}

export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  const { t } = useTranslation();
  const stars = Math.round(value);
  return (
    <Row accessible role="img" aria-label={t('ui.rated', { stars })} style={{ gap: 2 }}>
      {scale.map((count) => (
        <OneStar key={count} lit={count <= stars} size={size} />
      ))}
    </Row>
  );
}

/** To one decimal place. toFixed alone would round 4.85 down. */
export const formatAverage = (average: number) => (Math.round(average * 10) / 10).toFixed(1);

/** "★ 4.8 (23)", or "New" before the first review. */
export function Rating({ average, count }: { average: number; count: number }) {
  const { t } = useTranslation();
  if (count === 0) return <Tag tone="info" label={t('ui.unrated')} />;
  const stars = formatAverage(average);
  return (
    <Row accessible role="img" aria-label={t('ui.rating', { stars, count })} gap="xs">
      <OneStar lit size={16} />
      <Text variant="strong">{stars}</Text>
      <Text variant="small" tone="inkSoft">
        ({count})
      </Text>
    </Row>
  );
}

export function StarInput({ label, value, onChange }: Omit<ChoiceProps<number>, 'options'>) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} gap="none">
      {scale.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('ui.stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={{ padding: space.sm, borderRadius: radius.control }}
        >
          <OneStar lit={count <= (value ?? 0)} size={34} />
        </Touchable>
      ))}
    </Row>
  );
}
