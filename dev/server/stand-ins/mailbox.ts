import type { Mail, Mailer } from '@oddjobs/server/platform/mail/mailer';

export function createMailbox(): Mailer & { sent: Mail[] } {
  const sent: Mail[] = [];
  return { sent, send: (mail) => Promise.resolve(void sent.push(mail)) };
}
