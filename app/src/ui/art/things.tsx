import { diamond, dot, flower, repeat } from './motifs';
import { At, Fill, Line, Shape, type Place } from './print';

/** A pointed arch that stands on (x, y). */
const arch = (x: number, y: number, r: number, height: number) =>
  `M${x - r} ${y}v${-height}q0 ${-r} ${r} ${-1.5 * r}q${r} ${r / 2} ${r} ${1.5 * r}v${height}z`;

export function Coin(place: Place) {
  return (
    <At {...place}>
      <Shape ink="gold" d={dot(0, 0, 14)} />
      <Line width={2} d="M-5-7h10M-5-3h10M-3-7c7 0 7 8.5-2 8.5l8 6.5" />
    </At>
  );
}

export function Haveli(place: Place) {
  return (
    <At {...place}>
      <Shape ink="indigo" d="M-23-83v-16q0-5 6-5v-3h6v3q6 0 6 5v16z" />
      <Line ink="cotton" width={1} d="M-22-96h16M-22-90h16" />
      <Line d="M25-83v-22M-5-100l30-2" />
      <Shape ink="gold" d="M2-101h8v13H2zM14-102h7v9h-7z" />
      <Shape d="M-26 0v-76h52v76z" />
      <Shape ink="wash" texture="hatch" d="M-29-76v-7h58v7zM-29-38v-9h58v9z" />
      <Fill d={repeat(3, -15, 15, (x) => arch(x, -50, 5, 13))} />
      <Shape ink="gold" d={arch(0, 0, 10, 18)} />
      <Line d="M0 0v-32" />
      <Fill d={flower(-18, -20, 4.5) + flower(18, -20, 4.5) + dot(-3.5, -13, 1.2) + dot(3.5, -13, 1.2)} />
    </At>
  );
}

export function Cottage(place: Place) {
  return (
    <At {...place}>
      <Shape d="M-26 0v-44h52v44z" />
      <Shape ink="gold" d="M-33-42l13-24h40l13 24z" />
      <Line
        width={1.1}
        d={repeat(5, -20, 8, (x) => `M${x}-61q4 6 8 0`) + repeat(6, -24, 8, (x) => `M${x}-51q4 6 8 0`)}
      />
      <Shape ink="wash" texture="dots" d={'M-26 0v-8h52v8z' + arch(13, -17, 6, 8)} />
      <Fill d={arch(-9, 0, 8, 22)} />
    </At>
  );
}

export function Tulsi(place: Place) {
  const leaves = (y: number) => `M0 ${y}q-12 1-14-10q12-1 14 10q2-11 14-10q-2 11-14 10z`;
  return (
    <At {...place}>
      <Line d="M0-26v-32" />
      <Fill d={repeat(3, -31, -11, leaves) + 'M0-56q-6-8 0-15q6 7 0 15z'} />
      <Shape ink="gold" d="M-13 0v-4h3v-17l-4-3v-4h28v4l-4 3v17h3v4z" />
      <Fill d={flower(0, -13, 6.5)} />
    </At>
  );
}

export function Parrot({ asleep, ...place }: Place & { asleep?: boolean }) {
  return (
    <At {...place}>
      <Line d="M0 0v-5M4 0v-5" />
      <Fill d="M-6-11l-20 17q14-2 24-12zM11-27q8 1 5 9q-2-3-6-3z" />
      <Shape ink="gold" d="M-9-6c2-8 5-10 6-17c2-10 16-9 15 1c0 4-1 5-1 8c-1 9-11 11-20 8z" />
      <Fill d="M-11-6c3-8 8-14 13-12c5 5-3 12-13 12z" />
      {asleep ? <Line width={1.2} d="M3.5-24q2 2.5 4.5 0" /> : <Fill d={dot(6.5, -24, 1.4)} />}
    </At>
  );
}

export function Kite(place: Place) {
  return (
    <At {...place}>
      <Shape ink="indigo" d="M0 26l9 13h-18z" />
      <Shape ink="gold" d={diamond(0, 0, 30)} />
      <Shape ink="indigo" texture="flowers" d="M0-30l30 30l-30 30z" />
      <Line d="M-30 0q14-16 30-16" />
      <Shape d={dot(0, 2, 8)} />
      <Fill d={flower(0, 2, 6)} />
    </At>
  );
}

export function Cloud(place: Place) {
  return (
    <At {...place}>
      <Shape d="M-18 0a6 6 0 0 1 1-12a10 10 0 0 1 19-4a8 8 0 0 1 13 5a5.5 5.5 0 0 1 2 11z" />
      <Line width={1.2} d="M2-16c1 8-9 10-9 4q1-3 4-2" />
    </At>
  );
}

/** Marigolds and mango leaves, as hung over a door. */
export function Toran({ swags, ...place }: Place & { swags: number }) {
  const left = -swags * 14;
  const marigolds = (x: number) =>
    dot(x + 4, 2, 3.2) + dot(x + 10.5, 6, 3.2) + dot(x + 17.5, 6, 3.2) + dot(x + 24, 2, 3.2);
  return (
    <At {...place}>
      <Fill d={repeat(swags + 1, left, 28, (x) => `M${x} 0q-8 9 0 21q8-12 0-21z`)} />
      <Shape ink="gold" d={repeat(swags, left, 28, marigolds)} />
    </At>
  );
}

export function Elephant(place: Place) {
  return (
    <At {...place}>
      <Line width={2.5} d="M-62-66q-12 12-10 32" />
      <Fill d="M-72-38q-7 8-1 15q7-6 1-15z" />
      <Shape ink="wash" texture="hatch" d="M-36-34l3 34h19v-34zM2-34l-3 34h19l4-34z" />
      <Shape
        ink="indigo"
        d="M-60 0c2-20-5-34-4-54c1-26 20-36 46-36h44c8-14 40-16 50 8c5 12 3 26 12 28c9 1 10-12 6-24l10-3c8 20 3 44-16 43c-10 0-17-5-22-10q-8 6-19 5l-2 43h-22l-3-28q-28 6-55-2l-3 30z"
      />
      <Shape d="M62-55q8 9 21 3q-5 13-25 4z" />
      <Shape ink="gold" d="M-44-89q28-5 58-2v44q-29 8-58 0z" />
      <Shape d="M-36-90l42-1v37q-21 5-42 0z" />
      <Fill d={flower(-15, -71, 13) + repeat(2, -28, 26, (x) => diamond(x, -82, 3) + diamond(x, -60, 3))} />
      <Fill ink="gold" d={dot(-15, -71, 3) + repeat(7, -41, 8.7, (x) => diamond(x, -38, 3))} />
      <Shape ink="wash" texture="dots" d="M42-88c-14-10-28 0-24 16c2 12 10 22 18 18c8-6 12-22 6-34z" />
      <Shape ink="gold" d="M44-99c14-1 26 5 32 18q-20 2-32-18z" />
      <Line ink="cotton" width={2} d="M56-71q4-5 8 0" />
      <Line ink="gold" width={3} d="M-58-13h19M24-13h19" />
      <Fill
        ink="cotton"
        d={[-57, 26].map((foot) => repeat(3, foot, 6, (x) => `M${x}-1a2.3 4 0 0 1 4.6 0z`)).join('')}
      />
      <Line dotted ink="cotton" width={2} d="M88-45c12-2 14-16 12-28" />
    </At>
  );
}
