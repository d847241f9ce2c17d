import { formatRupees } from '@oddjobs/core/money';
import { useTranslation } from 'react-i18next';
import { Divider, Row, Stack } from './layout';
import { Text, type TextProps } from './text';

export function Money({
  paise,
  variant = 'heading',
  style,
  ...props
}: { paise: number } & Omit<TextProps, 'children'>) {
  // Eczar's ₹ touches a following 1 unless the letters are spaced.
  return (
    <Text variant={variant} style={[{ letterSpacing: 0.6 }, style]} {...props}>
      {formatRupees(paise)}
    </Text>
  );
}

interface Line {
  label: string;
  paise: number;
}

function BillLine({ label, paise, total }: Line & { total?: boolean }) {
  return (
    <Row accessible wrap justify="flex-end" style={{ rowGap: 0 }}>
      <Text
        variant={total ? 'strong' : 'body'}
        tone={total ? 'ink' : 'inkSoft'}
        style={{ flexGrow: 1, flexBasis: 120 }}
      >
        {label}
      </Text>
      <Money paise={paise} variant={total ? 'title' : 'heading'} />
    </Row>
  );
}

/** The total is the sum of the lines, so a bill can't fail to add up. */
export function Bill({ lines, totalLabel }: { lines: Line[]; totalLabel?: string }) {
  const { t } = useTranslation();
  const [first, second] = lines;
  if (first && !second) return <BillLine total {...first} />;
  return (
    <Stack gap="sm">
      {lines.map((line) => (
        <BillLine key={line.label} {...line} />
      ))}
      <Divider />
      <BillLine
        total
        label={totalLabel ?? t('ui.total')}
        paise={lines.reduce((sum, { paise }) => sum + paise, 0)}
      />
    </Stack>
  );
}
