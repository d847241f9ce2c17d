import { fonts } from '@oddjobs/app/src/ui/fonts';
import { useTheme } from '@oddjobs/app/src/ui/theme';
import type { Client } from '@oddjobs/core/client';
import { useFonts } from 'expo-font';
import useSWR from 'swr';
import { getDevState } from '../../controls';
import { tabSettings } from '../tab-settings';
import { Clock, PaymentOutcome, Position } from './dials';
import { DemoSignIns, Outbox } from './records';
import './workbench.css';

const REFRESH_MS = 2000;

/** The app in a phone-sized frame, beside the controls of the world around it. */
export function Workbench({ devServer }: { devServer: Client }) {
  useFonts(fonts);
  const { colors } = useTheme();
  const world = useSWR('world', () => devServer(getDevState), {
    refreshInterval: REFRESH_MS,
    errorRetryInterval: REFRESH_MS,
    onSuccess: ({ now }) => tabSettings.setNow(new Date(now)),
  });
  const dial = { devServer, onChanged: () => world.mutate() };
  const cssColors = Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]));

  return (
    <main className="workbench" style={cssColors}>
      <iframe title="Odd Jobs" src={location.href} />
      <aside aria-label="Dev controls">
        <header>
          <h1>Dev controls</h1>
          <p>
            Each tab has its own sign-in.{' '}
            <a href={location.href} target="_blank">
              Open a second tab
            </a>{' '}
            to play the other person.
          </p>
          {world.error !== undefined && <p role="alert">The dev server is not answering.</p>}
        </header>
        {world.data && <DemoSignIns signIns={world.data.signIns} />}
        <Position jobTitle={world.data?.job.title} />
        {world.data && (
          <>
            <PaymentOutcome {...dial} outcome={world.data.paymentOutcome} />
            <Clock {...dial} now={world.data.now} />
            <Outbox
              title="Mail sent"
              items={world.data.mail.map(({ to, subject, text }) => ({ to, title: subject, body: text }))}
            />
            <Outbox title="Push sent" items={world.data.push} />
          </>
        )}
      </aside>
    </main>
  );
}
