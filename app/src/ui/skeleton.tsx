import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { Row, Stack } from './layout';
import { radius, space, useTheme } from './theme';

function Bone({ width, height }: { width: DimensionValue; height: number }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius.control, backgroundColor: colors.sunken }} />;
}

export function Skeleton({ rows = 4 }: { rows?: number }) {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('ui.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap="md" style={{ paddingVertical: space.md, opacity: 1 - row / (rows + 2) }}>
          <Bone width={48} height={48} />
          <Stack grow gap="sm">
            <Bone width={row % 2 ? '60%' : '80%'} height={16} />
            <Bone width="40%" height={12} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
