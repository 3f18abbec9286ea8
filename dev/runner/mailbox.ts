import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { buffer } from 'node:stream/consumers';

import { SIGN_IN_CODE_LENGTH } from '../../server/src/domain/signIn';
import { listenOnLoopback, LOOPBACK_HOST } from './ports';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface Mail {
  recipient: string;
  subject: string;
  text: string;
  code: string | null;
  receivedAt: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  listMail(): Mail[];
  /** The API accepts a code request only after delivery, so no waiting is needed after that. */
  getLatestCode(recipient: string): string;
  /** While false, every message is refused, as in a mail outage. */
  setAccepting(isAccepting: boolean): void;
  deleteAllMail(): void;
  stop(): Promise<void>;
}

async function parseMail(message: Buffer, envelopeAddress: string): Promise<Mail> {
  const { subject = '', text = '' } = await PostalMime.parse(message);
  return {
    // The envelope quotes a local part with consecutive dots.
    recipient: envelopeAddress.replaceAll('"', ''),
    subject,
    text,
    code: CODE_PATTERN.exec(text)?.[0] ?? null,
    receivedAt: new Date().toISOString(),
  };
}

/** An SMTP server that keeps every message in memory and forwards none. */
export async function startMailbox(onMail?: (mail: Mail) => void): Promise<Mailbox> {
  const mails: Mail[] = [];
  let isAccepting = true;
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    lenientAddressParsing: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, callback) =>
      callback(isAccepting ? null : new Error('The mailbox is not accepting mail')),
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((message) => parseMail(message, envelope.rcptTo[0]?.address ?? ''))
        .then((mail) => {
          mails.unshift(mail);
          onMail?.(mail);
          callback();
        }, callback);
    },
  });
  server.on('error', (error) => console.error(`Mailbox: ${error.message}`));
  const port = await listenOnLoopback(server.server, 0);

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${port}`,
    listMail: () => [...mails],
    getLatestCode(recipient) {
      const code = mails.find((mail) => mail.recipient === recipient)?.code;
      if (!code) throw new Error(`The mailbox has no code for ${recipient}`);
      return code;
    },
    setAccepting(value) {
      isAccepting = value;
    },
    deleteAllMail() {
      mails.length = 0;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
