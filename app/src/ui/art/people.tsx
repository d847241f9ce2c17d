import { dot, repeat } from './motifs';
import { At, Fill, Line, Shape, Tube, type Place } from './print';

function Face() {
  return (
    <>
      <Shape ink="ochre" d={'M-4 10v8q4 5 8 0v-8z' + dot(-14, 2, 2.6) + dot(14, 2, 2.6)} />
      <Shape ink="ochre" d="M-14-2a14 14 0 0 1 28 0c0 10-6 16-14 16s-14-6-14-16z" />
      <Fill d={dot(-4.5, 0.5, 1.6) + dot(6.5, 0.5, 1.6)} />
      <Line width={1.1} d="M-7.5-3.5q2.5-2 5-.5M4.5-4q2.5-1.5 5 .5M1.5 2q2 2.5-.5 3" />
    </>
  );
}

function WomansHead(place: Place) {
  return (
    <At {...place}>
      <Shape d={dot(-23, -2, 3) + dot(-26, -8, 3) + dot(-25, -14, 3) + dot(-21, -18, 3) + dot(-15, -19, 3)} />
      <Fill d={dot(-16, -9, 9)} />
      <Face />
      <Shape ink="indigo" d="M-15 0c-4-24 34-24 30 0q-2-8-14-13q-13 5-16 13z" />
      <Fill d={dot(1, -6, 1.4)} />
      <Line width={1.3} d="M-3 8q4 3.5 8 0" />
      <Shape ink="gold" d="M-18 11a3.5 5 0 0 1 7 0zM11 11a3.5 5 0 0 1 7 0z" />
    </At>
  );
}

export function MansHead({ turban, ...place }: Place & { turban?: boolean }) {
  return (
    <At {...place}>
      <Face />
      {turban ? (
        <>
          <Shape ink="indigo" d="M-14 2q3 6 8 6q7 8 14 0q4 0 6-6c1 23-29 23-28 0z" />
          <Shape ink="gold" d="M-15 1c-8-14 0-25 16-28c15 3 22 14 14 28q-3-8-14-13q-12 5-16 13z" />
          <Line width={1.2} d="M1-12q6-5 13-7M-17-6q8-11 25-18M-15-15q6-6 14-10M7-16q8 4 10 10" />
        </>
      ) : (
        <Shape ink="indigo" d="M-14 0c-6-14 2-21 12-20c8-4 22 2 16 19l-3-9q-10 3-20-1z" />
      )}
      <Fill ink="cotton" d="M-3 8h8q-1 4-4 4t-4-4z" />
      <Fill d="M1 6c-4-3-6 2-10-1c1 5 7 5 10 3c3 2 9 2 10-3c-4 3-6-2-10 1z" />
    </At>
  );
}

/** People stand on their place. Their arms are lines that start at the shoulders, (±15, -86). */
interface Pose extends Place {
  arms: string;
}

export function WomanInSari({ arms, ...place }: Pose) {
  return (
    <At {...place}>
      <Shape ink="ochre" d="M-14 0q1-6 11-6v6zM16 0q-1-6-11-6v6z" />
      <Shape ink="gold" texture="hatch" d="M-12-95c-14 8-18 34-22 58l16 4z" />
      <Shape ink="gold" d="M-16-88q2-7 11-8h10q9 1 11 8l-3 26h-26z" />
      <Shape
        ink="indigo"
        texture="flowers"
        d="M-15-93l9-4c4 14 12 24 20 30c6 16 9 40 11 62h-49c1-22 4-44 10-61z"
      />
      <Line ink="gold" width={3} d="M-7-94c4 13 11 23 19 29M15-57c-6 12-20 20-33 21" />
      <Shape ink="gold" d="M-23.5-14h47.5l1 9h-49z" />
      <Fill d={repeat(8, -20.5, 6, (x) => dot(x, -9.5, 1.2))} />
      <Tube d={arms} width={5} />
      <Shape ink="gold" d="M-12-94c-7 0-10 6-11 13l10 3zM11-94c7 0 11 5 13 11l-10 5z" />
      <WomansHead x={0} y={-114} scale={1.1} />
    </At>
  );
}

export function ManInKurta({
  arms,
  legs = 'M-8-48l-1 39M8-48l1 39',
  shoes = 'M-14 0v-6h9q7 1 8 6zM5 0v-6h9q8 1 9 6z',
  turban,
  ...place
}: Pose & { legs?: string; shoes?: string; turban?: boolean }) {
  return (
    <At {...place}>
      <Tube d={legs} ink="cotton" width={9} />
      <Shape ink="indigo" d={shoes} />
      <Shape ink="wash" texture="dots" d="M-17-88q2-7 12-8h10q10 1 12 8l3 46q-20 5-40 0z" />
      <Shape ink="indigo" d="M-14-94l9-3l5 7l5-7l9 3l3 37h-13l-4-6l-4 6h-13z" />
      <Fill ink="gold" d={repeat(4, -85, 6, (y) => dot(0, y, 1.4)) + 'M5-80l3-4l3 4z'} />
      <Tube d={arms} />
      <Shape ink="wash" d="M-13-94c-7 1-11 7-12 14l11 3zM13-94c7 1 11 5 13 11l-11 6z" />
      <MansHead x={0} y={-114} scale={1.1} turban={turban} />
    </At>
  );
}
