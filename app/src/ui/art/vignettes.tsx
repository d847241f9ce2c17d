import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { diamond, dot, flower, repeat } from './motifs';
import { MansHead } from './people';
import { At, Fill, Line, Print, Shape, Tube } from './print';
import { Cloud, Cottage, Haveli, Kite, Parrot } from './things';

const SCALLOPS = 20;
const SCALLOP = (2 * Math.PI) / SCALLOPS;
const ROSETTE = `M154 80${repeat(SCALLOPS, SCALLOP, SCALLOP, (angle) => `A14 14 0 0 1 ${80 + 74 * Math.cos(angle)} ${80 + 74 * Math.sin(angle)}`)}z`;

function Vignette({ children }: { children: ReactNode }) {
  // On a short phone the words under it must stay in sight.
  const side = Math.min(160, useWindowDimensions().height / 5.5);
  return (
    <View style={{ width: side }}>
      <Print width={160} height={160} swatch={ROSETTE}>
        {children}
      </Print>
    </View>
  );
}

/** Time for chai. */
export function NoJobsArt() {
  return (
    <Vignette>
      <Line width={3} d="M42 74c-6-40 48-40 42 0" />
      <Shape ink="gold" d="M88 90c8-2 6-16 18-18l3 4c-8 6-2 24-18 30z" />
      <Shape ink="gold" d={'M47 71q16-16 32 0z' + dot(63, 59, 3.5)} />
      <Shape ink="indigo" texture="flowers" d="M43 72h40c8 12 12 30 11 46H32c-1-16 3-34 11-46z" />
      <Shape ink="gold" d="M32 111h62v7H32z" />
      <Shape d="M108 90h22l-3 28h-16z" />
      <Shape ink="ochre" d="M109 98h20l-2 20h-16z" />
      <Line width={1.2} d="M115 103l1 11M123 103l-1 11" />
      <Line d="M117 83c-6-7 5-10 0-18M125 83c-5-6 4-8 0-14M24 118h112" />
      <Fill d={repeat(3, 60, 20, (x) => flower(x, 131, 5))} />
      <Fill ink="wash" d={flower(106, 42, 7) + diamond(26, 76, 3) + diamond(84, 26, 3)} />
    </Vignette>
  );
}

/** A parrot dozes beside a bell that hasn't rung. */
export function NoNotificationsArt() {
  return (
    <Vignette>
      <Line width={3} d="M20 68q56-10 120 0" />
      <Fill d="M32 66q-8-12 0-22q8 10 0 22zM46 64q0-13 12-17q1 13-12 17zM130 68q8 8 3 19q-9-7-3-19z" />
      <Line width={2} d="M62 64v16" />
      <Shape ink="indigo" d={dot(62, 127, 5) + dot(62, 81, 4)} />
      <Shape ink="gold" d="M38 118c10-8 2-35 24-35s14 27 24 35z" />
      <Shape texture="hatch" d="M36 117h52v7H36z" />
      <Fill d={flower(62, 102, 9)} />
      <Parrot asleep x={98} y={63} scale={1.2} mirrored />
      <Line d="M70 32h6l-6 7h6M57 23h8l-8 9h8" />
      <Fill ink="wash" d={flower(112, 108, 7) + diamond(100, 130, 3) + diamond(26, 94, 3)} />
    </Vignette>
  );
}

/** A glass finds a neighbour among the houses. */
export function SearchingArt() {
  return (
    <Vignette>
      <Haveli x={38} y={120} scale={0.55} />
      <Cottage x={80} y={120} scale={0.46} />
      <Line d="M22 120h116" />
      <Tube ink="gold" width={7} d="M112 84l17 23" />
      <Shape d={dot(93, 57, 30)} />
      <Shape ink="indigo" d="M74 80q19-14 38 0q-19 14-38 0z" />
      <MansHead x={93} y={56} />
      <Tube ink="gold" width={4} d={dot(93, 57, 31)} />
      <Fill d={repeat(3, 60, 20, (x) => diamond(x, 132, 3.5))} />
      <Fill ink="wash" d={flower(48, 36, 6) + diamond(138, 76, 3)} />
    </Vignette>
  );
}

/** A kite whose string has been cut. */
export function OfflineArt() {
  return (
    <Vignette>
      <Cloud x={42} y={62} scale={0.85} />
      <Cloud x={116} y={116} scale={0.8} />
      <Line d="M90 64c-4 22-28 10-34 30M48 106c-12 12 4 22 14 16s-4-12-4 2c0 10 12 14 24 13" />
      <Kite x={96} y={58} turn={20} scale={1.1} />
      <Line ink="ochre" width={2} d="M44 97l-7-2M47 91l-4-6M60 103l7 2M57 109l3 4" />
    </Vignette>
  );
}

/** A lamp is lit. */
export function AllDoneArt() {
  return (
    <Vignette>
      {[-90, -60, -30, 0, 30, 60, 90].map((turn) => (
        <At key={turn} x={80} y={68} turn={turn}>
          <Fill ink={turn % 60 ? 'ochre' : 'indigo'} d="M0-36q-5-7 0-15q5 8 0 15z" />
        </At>
      ))}
      <Shape ink="gold" d="M80 40c-4 14-16 20-16 33q1 14 16 15q15-1 16-15c0-13-12-19-16-33z" />
      <Line width={3} d="M73 72l5 6l10-12" />
      <Shape ink="gold" texture="hatch" d="M68 122h24l7 11H61z" />
      <Shape ink="indigo" d="M36 90q22 6 44 0q22 6 44 0c-3 22-22 34-44 34s-41-12-44-34z" />
      <Fill ink="cotton" d={flower(80, 108, 9) + flower(56, 104, 6) + flower(104, 104, 6)} />
      <Fill ink="gold" d={diamond(67, 113, 2.5) + diamond(93, 113, 2.5) + dot(80, 108, 2)} />
    </Vignette>
  );
}
