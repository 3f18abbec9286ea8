import { useSyncExternalStore, type ReactElement } from 'react';

import type { NotificationsStandIn } from '../../standIns/notifications';
import { Card, CheckboxRow, SelectRow } from './controls';

const VISIBLE_REMINDER_COUNT = 3;

export function NotificationsCard({
  notifications,
}: {
  notifications: NotificationsStandIn;
}): ReactElement {
  const { updateState, simulateTap } = notifications;
  const state = useSyncExternalStore(notifications.state.subscribe, notifications.state.getValue);
  return (
    <Card title="Notifications">
      <SelectRow
        label="Permission"
        value={state.permission}
        options={['undetermined', 'granted', 'denied']}
        onChange={(permission) => updateState({ permission })}
      />
      <SelectRow
        label="Answer to the prompt"
        value={state.promptAnswer}
        options={['granted', 'denied']}
        onChange={(promptAnswer) => updateState({ promptAnswer })}
      />
      <CheckboxRow
        label="Exact alarms allowed"
        value={state.allowsExactAlarms}
        onChange={(allowsExactAlarms) => updateState({ allowsExactAlarms })}
      />
      <p className="muted">Scheduled reminders: {state.scheduled.length}</p>
      {state.scheduled.slice(0, VISIBLE_REMINDER_COUNT).map((reminder) => (
        <div key={reminder.id} className="row">
          <div>
            <p className="muted">{new Date(reminder.fireAtMs).toLocaleString()}</p>
            <p>{reminder.title}</p>
            <p>{reminder.body}</p>
          </div>
          <button onClick={() => simulateTap(reminder.profileId)}>Tap</button>
        </div>
      ))}
    </Card>
  );
}
