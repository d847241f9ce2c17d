import type { ReactNode } from 'react';
import { diamond, dot, flower, repeat } from './motifs';
import { ManInKurta, WomanInSari } from './people';
import { At, Fill, Line, Print, Shape, Tube } from './print';
import { Cloud, Coin, Cottage, Elephant, Haveli, Kite, Parrot, Toran, Tulsi } from './things';

const CUSPED_ARCH =
  'M0 256V88q0-24 20-28q2-28 36-28q14-20 48-16q34-2 56-16q22 14 56 16q34-4 48 16q34 0 36 28q20 4 20 28V256z';

/** Where people and houses stand. */
const GROUND = 236;

function Scene({ children }: { children: ReactNode }) {
  return (
    <Print width={320} height={256} swatch={CUSPED_ARCH}>
      {children}
      <Fill d={`M0 ${GROUND}h320v20H0z`} />
      <Fill ink="cotton" d={repeat(10, 16, 32, (x) => flower(x, 246, 7))} />
      <Fill ink="gold" d={repeat(9, 32, 32, (x) => diamond(x, 246, 3.5))} />
    </Print>
  );
}

const drop = (x: number, y: number) => `M${x} ${y}c-8 10-3 13 0 13s8-3 0-13z`;

/** A woman photographs her dripping tap. */
export function PostJobArt() {
  return (
    <Scene>
      <Toran x={160} y={34} swags={6} />
      <Tulsi x={26} y={GROUND} />
      <Fill ink="cotton" d="M188 92h112v136H188z" />
      <Line width={3} d="M188 108V92h16M284 92h16v16M300 212v16h-12M200 228h-12v-16" />
      <Tube ink="wash" width={8} d="M280 234V146q0-10-10-10h-14" />
      <Shape ink="gold" d="M241 130v-10h-7v-6h20v6h-7v10zM258 129h-22q-16 0-16 18v5h12v-4q0-5 6-5h20z" />
      <Shape ink="indigo" d="M256 126h5v20h-5zM218 151h16v4h-16z" />
      <Shape ink="wash" d={drop(226, 160) + drop(226, 178)} />
      <Line d="M212 191l-5-6M240 191l5-6" />
      <Shape ink="indigo" texture="flowers" d="M206 201h42l-5 35h-32z" />
      <Shape ink="gold" d="M203 197h48v6h-48z" />
      <Parrot x={274} y={131} scale={0.9} mirrored />
      <WomanInSari x={92} y={GROUND} scale={1.25} arms="M-17-84l-9 17l13 7M17-85l13 12l14-14" />
      <At x={153} y={112} turn={8}>
        <Shape ink="indigo" d="M-13-19q0-4 4-4h18q4 0 4 4v38q0 4-4 4h-18q-4 0-4-4z" />
        <Fill ink="cotton" d={'M-10-18h20v30h-20z' + dot(0, 17.5, 3)} />
        <Shape ink="wash" d={drop(0, -10)} />
        <Shape ink="ochre" d="M-14 13q7-5 9 1q3 8-3 11q-7-1-6-12z" />
      </At>
      <Line d="M171 85l5-7M161 82v-8M174 95l7-2" width={2} />
      <Fill
        ink="wash"
        d={flower(30, 108, 7) + flower(156, 184, 7) + diamond(34, 80, 3) + diamond(168, 210, 3)}
      />
    </Scene>
  );
}

/** Two neighbours shake hands on a price in their street. */
export function AgreePriceArt() {
  return (
    <Scene>
      <Line width={1} d="M276 84q22 44 8 84" />
      <Kite x={274} y={80} scale={0.55} turn={-20} />
      <Cloud x={50} y={84} scale={0.9} />
      <Haveli x={37} y={GROUND} scale={1.05} />
      <Cottage x={282} y={GROUND} scale={1.05} />
      <WomanInSari x={113} y={GROUND} scale={1.1} arms="M-17-84l-5 16l2 15M17-85l9 15l15 5" />
      <ManInKurta x={207} y={GROUND} scale={1.12} mirrored arms="M-18-84l-6 17l-1 18M18-85l9 15l13 6" />
      <Shape ink="ochre" d="M152 162q8-6 16 0v6q-8 6-16 0z" />
      <Line width={1.1} d="M157 161l6 4M156 167l2 3M160 166l2 4" />
      <Line width={2.5} d="M228 190v-7h14v7" />
      <Shape ink="gold" d="M218 190h34v21h-34z" />
      <Line d="M218 198h34M235 196v6" />
      <Shape d="M122 34h26q10 0 10 10v20q0 10-10 10h-10l-9 9v-9h-7q-10 0-10-10v-20q0-10 10-10z" />
      <Coin x={135} y={54} />
      <Shape ink="indigo" d="M176 44h22q10 0 10 10v12q0 10-10 10h-5v8l-9-8h-8q-10 0-10-10v-12q0-10 10-10z" />
      <Line ink="cotton" width={3.5} d="M178 60l6 6l12-13" />
    </Scene>
  );
}

/** An elephant carries the money in a locked chest. */
export function MoneyHeldArt() {
  return (
    <Scene>
      <Line dotted width={2} d="M76 140a68 68 0 1 1 124-30" />
      <Tulsi x={28} y={GROUND} scale={0.9} />
      <Elephant x={153} y={GROUND} scale={1.08} />
      <At x={137} y={137}>
        <Shape ink="gold" texture="hatch" d="M-34 0v-32h68v32z" />
        <Shape ink="gold" d="M-34-32q0-20 18-20h32q18 0 18 20z" />
        <Fill d="M-25 0v-49l6-3v52zM25 0v-49l-6-3v52zM-38 2v-5h76v5z" />
        <Line width={3} d="M-6-29v-6a6 6 0 0 1 12 0v6" />
        <Shape d="M-11-30h22v11q0 10-11 12q-11-2-11-12z" />
        <Fill d={dot(0, -22, 3) + 'M-1-21l-1 8h4l-1-8z'} />
      </At>
      <Coin x={137} y={64} turn={-10} />
      <Coin x={48} y={112} scale={0.8} turn={-14} />
      <Parrot x={260} y={149} mirrored />
      <Cloud x={252} y={84} />
      <Cottage x={284} y={GROUND} scale={0.62} />
      <Fill
        ink="wash"
        d={
          flower(104, 66, 6) +
          flower(170, 66, 6) +
          flower(234, 218, 7) +
          diamond(294, 108, 3) +
          diamond(46, 76, 3)
        }
      />
    </Scene>
  );
}

const wheel = 'M-27 0h54M0-27v54M-19-19l38 38M19-19l-38 38';

/** A helper cycles to work under a rupee sun. */
export function EarnArt() {
  return (
    <Scene>
      {Array.from({ length: 12 }, (_, ray) => (
        <At key={ray} x={238} y={78} turn={ray * 30}>
          <Fill ink={ray % 2 ? 'ochre' : 'indigo'} d="M0-25q-5-6 0-13q5 7 0 13z" />
        </At>
      ))}
      <Coin x={238} y={78} scale={1.5} />
      <Cloud x={54} y={90} />
      <Haveli x={286} y={GROUND} scale={0.85} />
      <Line ink="wash" width={3} d="M16 170h28M8 184h30M22 198h22" />
      {[92, 200].map((x) => (
        <At key={x} x={x} y={205}>
          <Shape d={dot(0, 0, 29)} />
          <Line width={1} d={wheel} />
          <Line width={4.5} d={dot(0, 0, 29)} />
          <Shape ink="gold" d={flower(0, 0, 15)} />
        </At>
      ))}
      <Tube ink="cotton" width={9} d="M128 160l14 20l-12 18" />
      <Shape ink="indigo" d="M123 206v-7h10q7 2 8 7z" />
      <Line
        width={3.5}
        d="M92 205l30-40h66l-46 42zM142 207l-22-48M200 205l-17-60h-12M92 205l-8-36M66 169h46"
      />
      <Line width={3} d="M76 148l-5-18M93 148l2-14" />
      <Shape ink="wash" d="M61 128l17-5l2 7l-17 5zM91 122v7h7v-7c8 5 3 14-3 14s-11-9-4-14z" />
      <Shape ink="gold" d="M64 145h40v22H64z" />
      <Fill d={flower(84, 156, 7) + diamond(71, 156, 2.5) + diamond(97, 156, 2.5)} />
      <ManInKurta
        turban
        x={122}
        y={208}
        turn={7}
        arms="M-18-85l-15-5l-7-20M18-85l11 11l15 4"
        legs="M4-48l25 10l-3 29"
        shoes="M20 0v-7h10q8 1 9 7z"
      />
      <Shape ink="ochre" d="M93 96q-7-4-7-14q1-3 3 0q-1-6 3-4q2-3 4 1l2 7q4-4 4 0q0 5-3 9" />
      <Parrot x={193} y={146} scale={0.8} />
      <Line width={2.5} d="M183 146h16" />
    </Scene>
  );
}
