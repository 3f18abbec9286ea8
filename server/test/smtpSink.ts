import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  from: string;
  /** The envelope recipients. */
  to: string[];
  subject: string;
  text: string;
}

export interface SmtpSink {
  url: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  /** While true, every recipient is refused with a temporary failure. */
  isRefusing: boolean;
  close(): Promise<void>;
}

/** A loopback SMTP server that keeps every mail in memory. */
export async function startSmtpSink(): Promise<SmtpSink> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // Accepts old carrier addresses such as a..b.@docomo.ne.jp.
    lenientAddressParsing: true,
    onRcptTo: (_address, _session, callback) =>
      callback(sink.isRefusing ? new Error('Mailbox unavailable') : undefined),
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ from, subject = '', text = '' }) => {
          sink.mails.push({ from: from?.address ?? '', to, subject, text });
          callback();
        }, callback);
    },
  });
  // A client that resets its connection during a mail would otherwise be an uncaught exception.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const sink: SmtpSink = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails: [],
    isRefusing: false,
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
  return sink;
}
