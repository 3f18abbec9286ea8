import { useSyncExternalStore, type ReactElement } from 'react';

import type { HealthStoreStandIn } from '../../standIns/device';
import { Card, CheckboxRow, NumberRow, SelectRow } from './controls';

export function HealthStoreCard({
  healthStore,
}: {
  healthStore: HealthStoreStandIn;
}): ReactElement {
  const { updateState } = healthStore;
  const state = useSyncExternalStore(healthStore.state.subscribe, healthStore.state.getValue);
  return (
    <Card title="Health store">
      <SelectRow
        label="Store"
        value={state.kind}
        options={['appleHealth', 'healthConnect']}
        onChange={(kind) => updateState({ kind })}
      />
      <SelectRow
        label="Availability"
        value={state.availability}
        options={['available', 'updateRequired', 'unsupported']}
        onChange={(availability) => updateState({ availability })}
      />
      <SelectRow
        label="Permission"
        value={state.permission}
        options={['granted', 'partial', 'denied']}
        onChange={(permission) => updateState({ permission })}
      />
      <SelectRow
        label="Reads"
        value={state.readBehavior}
        options={['normal', 'slow', 'rejected']}
        onChange={(readBehavior) => updateState({ readBehavior })}
      />
      <NumberRow
        label="Today's steps"
        value={state.todaySteps}
        onChange={(todaySteps) => updateState({ todaySteps })}
      />
      <CheckboxRow
        label="30 days of all nine types"
        value={state.hasHistory}
        onChange={(hasHistory) => updateState({ hasHistory })}
      />
    </Card>
  );
}
