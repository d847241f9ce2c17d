import { once } from 'node:events';
import { requestResetCode, resetPassword, updateMe } from '@oddjobs/core/api/accounts';
import { mail } from '@oddjobs/core/texts/hi/mail';
import { createSmtpMailer } from '@oddjobs/server/platform/mail/smtp-mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { newCustomer } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { eventually, keptLog, queuedTasks } from './support';

let inbox, troubles, signIns;
beforeEach(() => void ([inbox, troubles, signIns] = [[], [], []]));

const strikes = (trouble) => troubles[0] === trouble && troubles.shift();

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  authOptional: true,
  onConnect: (_session, done) => done(strikes('down') ? new Error('Shutting down') : null),
  onAuth: ({ username }, _session, done) => done(null, { user: signIns.push(username) }),
  onRcptTo: ({ address }, _session, done) =>
    done(strikes('busy') ? new Error(`<${address}> is greylisted`) : null),
  async onData(stream, { envelope }, done) {
    inbox.push({
      recipients: envelope.rcptTo.map(({ address }) => address),
      ...(await simpleParser(stream)),
    });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void smtp.close());

const host = `127.0.0.1:${smtp.server.address().port}`;
const mailerAt = (url) => createSmtpMailer({ url, from: 'Odd Jobs <no-reply@example.com>' });
const { log, lines } = keptLog();
const server = await serverForFile({ mailer: mailerAt(`smtp://${host}`), log });

test('reset codes arrive, in Hindi, after the mail server was down or busy, and the log names nobody', async () => {
  const users = [await newCustomer(server), await newCustomer(server)];
  troubles = ['down', 'busy'];
  for (const user of users) {
    await user.call(updateMe, { body: { language: 'hi' } });
    await server.nobody.call(requestResetCode, { body: { email: user.email } });
  }
  await eventually(() => queuedTasks(server, 'mailResetCode')).toEqual([]);
  expect(inbox).toHaveLength(2);
  expect(lines.filter(({ task }) => task === 'mailResetCode')).toHaveLength(2);
  expect(JSON.stringify(lines)).toContain('greylisted');

  for (const { email } of users) {
    const { subject, text } = inbox.find(({ recipients }) => recipients.includes(email));
    const [code] = /\d{8}/.exec(text);
    expect({ subject, text: text.trim().replace(code, '{{code}}') }).toEqual(mail.resetCode);
    await server.nobody.call(resetPassword, { body: { email, code, newPassword: 'monsoon came early' } });
    expect(JSON.stringify(lines)).not.toContain(email);
  }
});

test('text stays text: it adds no header or recipient, and does not end the mail', async () => {
  const text = '<b>नमस्ते</b> =1+1 🙏\n.\nRCPT TO:<other@example.com>\nThe end';
  await server.mailer.send({
    to: "o'neil+jobs@example.com",
    subject: 'Hello\r\nBcc: other@example.com',
    text,
  });

  expect(inbox).toMatchObject([
    { recipients: ["o'neil+jobs@example.com"], subject: 'Hello Bcc: other@example.com', html: false },
  ]);
  expect(inbox[0].text.trim()).toBe(text);
});

test("the mail server's password is not sent without TLS, unless its address says so", async () => {
  const hello = { to: 'asha@example.com', subject: 'Hello', text: 'Hello' };
  await expect(mailerAt(`smtp://jobs:secret@${host}`).send(hello)).rejects.toMatchObject({ code: 'ETLS' });
  expect(signIns).toEqual([]);

  await mailerAt(`smtp://jobs:secret@${host}?requireTLS=false`).send(hello);
  expect(signIns).toEqual(['jobs']);
});
