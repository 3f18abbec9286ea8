import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** The sender's address without its display name. */
  senderAddress: string;
  /** Resolves when the SMTP server has accepted `mail`. */
  send(mail: Mail): Promise<void>;
}

// Below the app's 15-second timeout, so that the user sees the 503 and not an offline banner.
const SMTP_TIMEOUT_MS = 8_000;

/** Splits `Name <address>`. `name` is empty if `from` is a bare address. */
export function parseSender(from: string): { name: string; address: string } {
  const [sender] = parseAddresses(from, { flatten: true });
  return { name: sender?.name ?? '', address: sender?.address ?? from };
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    senderAddress: parseSender(from).address,
    async send({ to, subject, text }) {
      // A string would be parsed as an address list; an object is exactly one recipient.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
