const WIDTH = 360;
const PLOT = { top: 20, height: 120 };
const BASE = PLOT.top + PLOT.height;

interface ChartProps {
  title: string;
  /** The figure for the whole span. */
  headline: string;
  labels: string[];
  /** Values by name, one for each label. A later series is drawn narrower, in front. */
  series: Record<string, number[]>;
  format: (value: number) => string;
  /** The least that the scale reaches. */
  leastTop: number;
}

/** The first of 2, 4, 6, 8, 10, 20, 40… that holds the value, so that half of it is round too. */
function roundUp(value: number) {
  const step = 2 * 10 ** Math.max(0, Math.ceil(Math.log10(value)) - 1);
  return Math.ceil(value / step) * step;
}

export function Chart({ title, headline, labels, series, format, leastTop }: ChartProps) {
  const top = roundUp(Math.max(leastTop, ...Object.values(series).flat()));
  const slot = WIDTH / labels.length;
  const yOf = (value: number) => Math.round(BASE - (value / top) * PLOT.height);

  return (
    <figure class="chart">
      <figcaption>
        {title} <strong>{headline}</strong>
      </figcaption>
      <svg
        viewBox={`0 0 ${WIDTH} ${BASE + 22}`}
        role="img"
        aria-label={`${title}. The figures follow in a table.`}
      >
        {[0, top / 2, top].map((value) => (
          <path class="rule" d={`M0 ${yOf(value)}H${WIDTH}`} />
        ))}
        {Object.entries(series).map(([name, values], layer) => (
          <g class={`series-${layer}`} stroke-width={(slot * 0.72) / (layer + 1)}>
            {values.map((value, index) => (
              <path d={`M${slot * (index + 0.5)} ${BASE}V${yOf(value)}`}>
                <title>{`${name}, ${labels[index] ?? ''}: ${format(value)}`}</title>
              </path>
            ))}
          </g>
        ))}
        <text y={PLOT.top - 6}>{format(top)}</text>
        <text y={BASE + 18}>{labels[0]}</text>
        <text x={WIDTH} y={BASE + 18} text-anchor="end">
          {labels.at(-1)}
        </text>
      </svg>
      <ul class="legend">
        {Object.keys(series).map((name, layer) => (
          <li class={`series-${layer}`}>{name}</li>
        ))}
      </ul>
    </figure>
  );
}
