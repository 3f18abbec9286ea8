import type { ReactElement } from 'react';

import type { Demo } from '../../demo/seedDemoOnce';
import { Card, CopyRow } from './controls';

export function DemoCard({ demo }: { demo: Demo }): ReactElement {
  return (
    <Card title="Demo">
      <p className="muted">
        Sign in with this address to see Taro and his mother Hana. Any other address starts a new
        account.
      </p>
      <CopyRow text={demo.email} />
      <p className="muted">A clinical link code for a new account:</p>
      <CopyRow text={demo.spareLinkCode} />
    </Card>
  );
}
