import { MOST_FIXED_TEXT_SCALE, Text } from './text';

/** Says, above a screen's main button, what pressing it will do. */
export function FooterNote({ children }: { children: string }) {
  return (
    <Text variant="small" tone="inkSoft" align="center" maxFontSizeMultiplier={MOST_FIXED_TEXT_SCALE}>
      {children}
    </Text>
  );
}
