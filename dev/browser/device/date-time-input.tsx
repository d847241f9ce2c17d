import type { DateTimeInputProps } from '@oddjobs/app/src/device/device';
import { typeScale } from '@oddjobs/app/src/ui/text';
import { radius, space, TARGET, useTheme } from '@oddjobs/app/src/ui/theme';
import { format } from 'date-fns/format';

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimeInput({ label, mode, value, minimumDate, onChange }: DateTimeInputProps) {
  const { colors, dark } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={format(value, patterns[mode])}
      min={mode === 'date' && minimumDate ? format(minimumDate, patterns.date) : undefined}
      onChange={({ target }) => {
        const parts = {
          date: format(value, patterns.date),
          time: format(value, patterns.time),
          [mode]: target.value,
        };
        const chosen = new Date(`${parts.date}T${parts.time}`);
        if (!Number.isNaN(chosen.getTime())) onChange(chosen);
      }}
      style={{
        boxSizing: 'border-box',
        minHeight: TARGET,
        paddingInline: space.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.control,
        background: colors.surface,
        color: colors.ink,
        colorScheme: dark ? 'dark' : 'light',
        fontFamily: typeScale.body.fontFamily,
        fontSize: typeScale.body.fontSize,
      }}
    />
  );
}
