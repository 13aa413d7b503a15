import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type Attachment, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  attachments: Attachment[];
}

export const passcodeIn = (mail: CaughtMail) => /passcode is ([\d ]+)/.exec(mail.text)?.[1];

/** A real SMTP server on this machine that keeps what it is sent. */
export async function startMailCatcher() {
  const mails: CaughtMail[] = [];
  const arrivals = new EventEmitter<{ mail: [CaughtMail] }>().setMaxListeners(0);
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '', attachments }) => {
        const mail = { to: session.envelope.rcptTo.map(({ address }) => address).join(), subject, text, attachments };
        mails.push(mail);
        arrivals.emit('mail', mail);
        done();
      }, done);
    },
  });
  // A server that is killed mid-send resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    arrivals,
    /** The passcode mailed to an address because of `ask`. */
    async passcodeAfter(email: string, ask: () => Promise<unknown>): Promise<string> {
      const before = mails.length;
      const find = () => mails.slice(before).find(mail => mail.to === email && passcodeIn(mail));
      await ask();
      while (!find()) {
        await once(arrivals, 'mail', { signal: AbortSignal.timeout(20_000) });
      }
      return passcodeIn(find()!)!;
    },
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}

export type MailCatcher = Awaited<ReturnType<typeof startMailCatcher>>;
