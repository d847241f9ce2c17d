import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** Nodemailer would wait ten minutes on a silent server, and hold up the other tasks meanwhile. */
const timeouts = {
  dnsTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 30_000,
};

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const { password, searchParams } = new URL(url);
  const requireTLS = (searchParams.get('requireTLS') ?? String(password !== '')) === 'true';
  const transport = createTransport({ url, requireTLS, ...timeouts }, { from });
  return {
    async send({ to, subject, text }) {
      // As a string, `to` would be read as a list of addresses.
      await transport.sendMail({ to: { name: '', address: to }, subject, text });
    },
  };
}
