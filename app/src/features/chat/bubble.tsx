import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import type { Color } from '../../ui/palette';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';

export function Bubble({ own, photo, children }: { own: boolean; photo?: ReactNode; children: ReactNode }) {
  const { colors } = useTheme();
  const look = own
    ? [styles.own, { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft }]
    : [styles.theirs, { backgroundColor: colors.surface, borderColor: colors.line }];
  return (
    <Stack style={[styles.bubble, look, Boolean(photo) && styles.withPhoto]}>
      {photo ? (
        <Stack gap="xs" padding="xs" style={{ paddingBottom: 0 }}>
          {photo}
        </Stack>
      ) : null}
      {children}
    </Stack>
  );
}

interface WordsProps {
  text: string | null;
  tone?: Color;
  /** The time, or how far the message has got. */
  note: string;
  mark?: { icon: IconGlyph; tone: Color };
}

export function Words({ text, tone, note, mark }: WordsProps) {
  return (
    <Row wrap align="flex-end" style={styles.words}>
      {text ? <Text tone={tone}>{text}</Text> : null}
      <Row gap="xs" style={{ marginLeft: 'auto' }}>
        <Text variant="small" tone={mark?.tone ?? 'inkSoft'} style={styles.note}>
          {note}
        </Text>
        {mark && <Icon {...mark} size={15} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '86%', borderWidth: 1, borderRadius: radius.panel },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 2 },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: 2 },
  withPhoto: { width: 240 },
  words: { rowGap: 0, paddingHorizontal: space.md, paddingVertical: space.sm },
  note: { fontSize: 13 },
});
