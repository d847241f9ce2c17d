import { createContext, use, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, Path, Pattern } from 'react-native-svg';
import { printInks } from '../palette';
import { useTheme } from '../theme';
import { dot, flower } from './motifs';

type Ink = keyof typeof printInks;

const textures = {
  dots: { size: 6, d: dot(1.5, 1.5, 0.8) + dot(4.5, 4.5, 0.8), ink: 'indigo' },
  hatch: { size: 5, d: 'M0 4L4 0h1L0 5zM4 5l1-1v1z', ink: 'indigo' },
  flowers: { size: 12, d: flower(3.2, 3.2, 3.2) + dot(9, 9, 0.9), ink: 'cotton' },
} as const;

/** Keeps each print's patterns its own: in a browser, ids are shared by the whole page. */
const PrintId = createContext('');

interface PrintProps {
  width: number;
  height: number;
  /** The outline of the piece of cotton that it is printed on. */
  swatch: string;
  children: ReactNode;
}

export function Print({ width, height, swatch, children }: PrintProps) {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View
      aria-hidden
      style={{ alignSelf: 'center', width: '100%', maxWidth: width * 1.1, aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Defs>
          {Object.entries(textures).map(([name, { size, d, ink }]) => (
            <Pattern key={name} id={id + name} width={size} height={size} patternUnits="userSpaceOnUse">
              <Path d={d} fill={printInks[ink]} />
            </Pattern>
          ))}
        </Defs>
        <Path d={swatch} fill={colors.swatch} />
        <PrintId value={id}>{children}</PrintId>
      </Svg>
    </View>
  );
}

interface Mark {
  d: string;
  ink?: Ink;
}

/** Flat ink with no outline. */
export function Fill({ d, ink = 'indigo' }: Mark) {
  return <Path d={d} fill={printInks[ink]} />;
}

export function Line({
  d,
  ink = 'indigo',
  width = 1.6,
  dotted,
}: Mark & { width?: number; dotted?: boolean }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={printInks[ink]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={dotted ? [0.1, width + 3] : undefined}
    />
  );
}

/** As a printer builds one up: a block of colour, a block of texture, then the outline. */
export function Shape({ d, ink = 'cotton', texture }: Mark & { texture?: keyof typeof textures }) {
  const id = use(PrintId);
  return (
    <>
      <Fill d={d} ink={ink} />
      {texture && <Path d={d} fill={`url(#${id}${texture})`} />}
      <Line d={d} />
    </>
  );
}

/** A thick outlined stroke: an arm, a leg, a pipe. */
export function Tube({ d, ink = 'ochre', width = 6 }: Mark & { width?: number }) {
  return (
    <>
      <Line d={d} width={width + 3.2} />
      <Line d={d} width={width} ink={ink} />
    </>
  );
}

export interface Place {
  x: number;
  y: number;
  scale?: number;
  turn?: number;
  mirrored?: boolean;
}

export function At({ x, y, scale = 1, turn = 0, mirrored, children }: Place & { children: ReactNode }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${turn}) scale(${mirrored ? -scale : scale} ${scale})`}>
      {children}
    </G>
  );
}
