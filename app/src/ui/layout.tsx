import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space, useTheme, type Space } from './theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'none', padding, align, justify, grow, style, ...props }: StackProps) {
  const box = {
    gap: space[gap],
    padding: padding && space[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[box, grow && { flex: 1 }, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap', maxWidth: '100%' }, style]}
      {...props}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, alignSelf: 'stretch', backgroundColor: colors.line }} />;
}

/** Puts a hairline between its children. */
export function Divided({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Stack>
  );
}
