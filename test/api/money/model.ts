// What should happen to one job's money, in plain arithmetic that shares no code with the server.

const feeOn = (paise) => Math.round(paise / 10);

export const totalOf = (pricePaise) => pricePaise + feeOn(pricePaise);

export const newJob = () => ({
  status: 'Open',
  isTipped: false,
  cameIn: 0,
  held: 0,
  earned: 0,
  fees: 0,
  goesBack: 0,
});

const ends = (job, status, share) => ({
  ...job,
  status,
  held: 0,
  earned: share,
  fees: feeOn(share),
  goesBack: job.goesBack + job.held - totalOf(share),
});

function receive(job, { kind, reference, amountPaise, duePaise }) {
  if (job.references?.includes(reference)) return ['refused', job];
  const after = {
    ...job,
    cameIn: job.cameIn + amountPaise,
    references: [...(job.references ?? []), reference],
  };
  const isWanted = kind === 'tip' ? !job.isTipped : job.status === 'Open';
  if (!isWanted || amountPaise !== duePaise)
    return ['returned', { ...after, goesBack: job.goesBack + amountPaise }];
  if (kind === 'tip') return ['used', { ...after, isTipped: true, earned: job.earned + amountPaise }];
  return ['used', { ...after, status: 'Booked', held: amountPaise }];
}

/** The answer that a step gets, and the job after it. */
function take(job, step) {
  if (step.reference) return receive(job, step);
  if (step.kind === 'refund' && ['Open', 'Booked'].includes(job.status))
    return ['done', ends(job, 'Cancelled', 0)];
  if (job.status === 'Booked') return ['done', ends(job, 'Completed', step.sharePaise)];
  return ['refused', job];
}

/** The job after steps that ran at once, if taking them in some order gives each the answer that it got. */
export function explain(job, steps) {
  if (steps.length === 0) return job;
  for (const [index, step] of steps.entries()) {
    const [answer, after] = take(job, step);
    const explained = answer === step.answer && explain(after, steps.toSpliced(index, 1));
    if (explained) return explained;
  }
}
