import type { Client } from '@oddjobs/core/client';
import { useEffect, useState } from 'react';
import { advanceClock, setPaymentOutcome } from '../../controls';
import { tabSettings } from '../tab-settings';

interface ChoiceProps<Value extends string> {
  title: string;
  hint?: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => unknown;
}

function Choice<Value extends string>({ title, hint, labels, value, onChange }: ChoiceProps<Value>) {
  return (
    <section role="radiogroup" aria-label={title}>
      <h2>{title}</h2>
      <div className="choices">
        {(Object.keys(labels) as Value[]).map((option) => (
          <label key={option}>
            <input type="radio" name={title} checked={option === value} onChange={() => onChange(option)} />
            {labels[option]}
          </label>
        ))}
      </div>
      {hint && <p>{hint}</p>}
    </section>
  );
}

export function Position({ jobTitle }: { jobTitle?: string }) {
  // A newcomer anywhere in the world should land in the demo neighbourhood.
  const [position, setPosition] = useState(() => tabSettings.position() ?? 'atJob');
  useEffect(() => tabSettings.setPosition(position), [position]);
  return (
    <Choice
      title="This phone's position"
      hint={jobTitle}
      labels={{ atJob: 'At the job', away: '2 km away', browser: "The browser's own" }}
      value={position}
      onChange={setPosition}
    />
  );
}

interface DialProps {
  devServer: Client;
  onChanged: () => unknown;
}

const outcomes = { success: 'Succeed', failure: 'Are refused', timeout: 'Time out' };

export function PaymentOutcome({
  devServer,
  onChanged,
  outcome,
}: DialProps & { outcome: keyof typeof outcomes }) {
  return (
    <Choice
      title="Payments"
      labels={outcomes}
      value={outcome}
      onChange={(chosen) => devServer(setPaymentOutcome, { body: { outcome: chosen } }).then(onChanged)}
    />
  );
}

const HOUR_MS = 3_600_000;

const leapsInHours = { '30 minutes': 0.5, '1 hour': 1, '24 hours': 24, '72 hours': 72, '7 days': 168 };

export function Clock({ devServer, onChanged, now }: DialProps & { now: string }) {
  return (
    <section>
      <h2>Time</h2>
      <div className="choices">
        {Object.entries(leapsInHours).map(([label, hours]) => (
          <button
            key={label}
            onClick={() => devServer(advanceClock, { body: { advanceMs: hours * HOUR_MS } }).then(onChanged)}
          >
            + {label}
          </button>
        ))}
      </div>
      <p>It is {new Date(now).toLocaleString('en-IN', { dateStyle: 'full', timeStyle: 'short' })}</p>
    </section>
  );
}
