import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  /** The message as it was transmitted, with its headers. */
  source: string;
}

export interface SmtpInbox {
  smtpUrl: string;
  mails: ReceivedMail[];
  /** The server answers 550 for these addresses. */
  rejectedRecipients: Set<string>;
  /** Returns the sign-in code in the latest mail to `email`. */
  readCode: (email: string) => string;
  closeInbox: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps the mail it receives. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];
  const rejectedRecipients = new Set<string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(rejectedRecipients.has(address) ? new Error(`Unknown recipient ${address}`) : undefined),
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      readText(stream).then((source) => {
        mails.push({ recipients, source });
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    mails,
    rejectedRecipients,
    readCode(email) {
      const code = mails.findLast((mail) => mail.recipients.includes(email))?.source.match(/^\d{8}$/m)?.[0];
      if (code === undefined) throw new Error(`No mail with a code was sent to ${email}`);
      return code;
    },
    closeInbox: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
