const light = {
  ground: '#FBF7EF',
  surface: '#FFFFFF',
  sunken: '#F1EADB',
  line: '#E0D7C4',
  outline: '#857E72',
  ink: '#1D1E33',
  inkSoft: '#5A5866',
  accent: '#2B3587',
  onAccent: '#FFFDF7',
  accentSoft: '#E6E7F6',
  cloth: '#232C73',
  onCloth: '#FBF7EF',
  turmeric: '#B97D0A',
  marigold: '#F0B94A',
  good: '#1F6B45',
  goodSoft: '#E1F0E4',
  warn: '#7A4E00',
  warnSoft: '#FBEBC8',
  danger: '#A82A22',
  dangerSoft: '#FAE4DF',
  swatch: '#F3E9D2',
  scrim: '#12142A99',
};

export type Color = keyof typeof light;

const dark: Record<Color, string> = {
  ground: '#12142A',
  surface: '#1C1F3B',
  sunken: '#262A4A',
  line: '#33385C',
  outline: '#8388B0',
  ink: '#F4EFE4',
  inkSoft: '#B4B3C6',
  accent: '#AEB8FF',
  onAccent: '#141847',
  accentSoft: '#292F63',
  cloth: '#232A66',
  onCloth: '#F4EFE4',
  turmeric: '#F0B94A',
  marigold: '#F0B94A',
  good: '#7FD6A5',
  goodSoft: '#173A31',
  warn: '#F3C873',
  warnSoft: '#3D3320',
  danger: '#FF9F94',
  dangerSoft: '#46222D',
  swatch: '#DDD3BD',
  scrim: '#05060FB8',
};

export const palettes = { light, dark };

/** The ink and tint of a tag or a notice. */
export const statusTones = {
  neutral: { ink: 'inkSoft', tint: 'sunken' },
  info: { ink: 'accent', tint: 'accentSoft' },
  good: { ink: 'good', tint: 'goodSoft' },
  warn: { ink: 'warn', tint: 'warnSoft' },
  danger: { ink: 'danger', tint: 'dangerSoft' },
} as const satisfies Record<string, { ink: Color; tint: Color }>;

export type StatusTone = keyof typeof statusTones;

/** Illustrations keep their inks in both themes, since a face printed in negative is no longer friendly. */
export const printInks = {
  indigo: light.accent,
  wash: '#B4BAE4',
  gold: light.marigold,
  ochre: '#D99A4E',
  cotton: light.onAccent,
};
