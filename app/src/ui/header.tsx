import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BorderStrip } from './art/border-strip';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { MOST_FIXED_TEXT_SCALE, Text } from './text';
import { space, useTheme } from './theme';
import { Touchable } from './touchable';

interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Before the title: an Avatar or the Logo. */
  leading?: ReactNode;
  /** After the title: IconButtons or a Link. */
  actions?: ReactNode;
  /** Cuts the title and subtitle to a line each, for when they are a user's words. */
  oneLine?: boolean;
  /** Makes the title, with what leads it, a button. */
  onPress?: () => void;
}

function Bar({
  title,
  subtitle,
  onBack,
  leading,
  actions,
  oneLine,
  onPress,
  onCloth,
}: HeaderProps & { onCloth?: boolean }) {
  const { t } = useTranslation();
  const numberOfLines = oneLine ? 1 : undefined;
  const titles = (
    <Row grow gap="md" style={{ paddingLeft: onBack ? space.xs : space.md, paddingRight: space.sm }}>
      {leading}
      <Stack grow>
        <Text
          heading={1}
          variant={onBack ? 'heading' : 'title'}
          tone={onCloth ? 'onCloth' : 'ink'}
          numberOfLines={numberOfLines}
          maxFontSizeMultiplier={MOST_FIXED_TEXT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="small"
            tone={onCloth ? 'onCloth' : 'inkSoft'}
            numberOfLines={numberOfLines}
            maxFontSizeMultiplier={MOST_FIXED_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
  return (
    <Row gap="none" padding="xs" style={styles.bar}>
      {onBack && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />}
      {onPress ? (
        <Touchable feedback="fade" onPress={() => onPress()} style={styles.titleButton}>
          {titles}
        </Touchable>
      ) : (
        titles
      )}
      {actions}
    </Row>
  );
}

/** With no Back unless it is given one: for the tabs and the tutorial. */
export function PlainHeader(props: HeaderProps) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top, borderBottomWidth: 1, borderColor: colors.line }}>
      <Bar {...props} />
    </View>
  );
}

export function Header(props: HeaderProps) {
  const navigation = useNavigation();
  return <PlainHeader onBack={() => navigation.goBack()} {...props} />;
}

/** The indigo header of Home and the sign-in screens. */
export function ClothHeader(props: Omit<HeaderProps, 'onBack'>) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const underStatusBar = useIsFocused() && top > 0;
  return (
    <Stack
      gap="md"
      style={{ paddingTop: top + space.md, paddingBottom: space.sm, backgroundColor: colors.cloth }}
    >
      {underStatusBar && <StatusBar style="light" />}
      <Bar {...props} onCloth />
      <BorderStrip onCloth />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56 },
  titleButton: { flex: 1, flexDirection: 'row' },
});
