import type { ReactElement } from 'react';

import type { Mail } from '../../runner/mailbox';
import { Card, CopyRow } from './controls';

/** `mails` is newest first, and undefined while the dev runner does not answer. */
export function MailboxCard({ mails }: { mails: Mail[] | undefined }): ReactElement {
  const latestCode = mails?.[0]?.code;
  return (
    <Card title="Mailbox">
      {!mails && <p className="muted">Waiting for npm run dev.</p>}
      {mails?.length === 0 && <p className="muted">Sign-in codes appear here.</p>}
      {latestCode && <CopyRow text={latestCode} className="code" />}
      {mails?.map(({ receivedAt, recipient, subject, text }) => (
        <details key={receivedAt + recipient}>
          <summary>
            {new Date(receivedAt).toLocaleTimeString()} {recipient}
          </summary>
          <p>{`${subject}\n\n${text}`}</p>
        </details>
      ))}
    </Card>
  );
}
