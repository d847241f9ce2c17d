import { useColorScheme } from 'react-native';
import { palettes } from './palette';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export type Space = keyof typeof space;

export const radius = { control: 6, panel: 10, sheet: 16, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const overlayShadow = '0 4px 24px rgba(18, 20, 42, 0.24)';

const themes = {
  light: { dark: false, colors: palettes.light },
  dark: { dark: true, colors: palettes.dark },
};

export const useTheme = () => (useColorScheme() === 'dark' ? themes.dark : themes.light);
