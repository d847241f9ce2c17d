import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { radius, space } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  /** An Avatar, CategoryStamp or Photo. */
  leading?: ReactNode;
  /** Money, a Tag or a CountBadge. It drops below the title when both don't fit. */
  trailing?: ReactNode;
  /** Further lines. A row that can be pressed must hold no other control. */
  children?: ReactNode;
  /** Runs the row's whole width, under the rest. */
  footer?: ReactNode;
  onPress?: () => unknown;
  chevron?: boolean;
  danger?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  footer,
  onPress,
  chevron = Boolean(onPress),
  danger,
  disabled,
}: ListRowProps) {
  const content = (
    <>
      <Row gap="md" style={styles.row}>
        {icon && <Icon icon={icon} tone={danger ? 'danger' : 'accent'} />}
        {leading}
        <Stack grow gap="xs">
          <Stack>
            <Row wrap style={{ rowGap: 0 }}>
              <Text variant="strong" tone={danger ? 'danger' : 'ink'} style={styles.title}>
                {title}
              </Text>
              {trailing}
            </Row>
            {subtitle ? (
              <Text variant="small" tone="inkSoft">
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          {children}
        </Stack>
        {chevron && <Icon icon={ChevronRight} size={20} tone="outline" />}
      </Row>
      {footer ? (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      ) : null}
    </>
  );
  if (!onPress) return content;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.target}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: space.md },
  footer: { paddingBottom: space.lg },
  title: { flexGrow: 1, flexBasis: 130 },
  target: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, borderRadius: radius.control },
});
