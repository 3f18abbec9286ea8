import { useState, useSyncExternalStore, type ReactElement } from 'react';

import type { Device } from '../../standIns/device';
import { CheckboxRow, SelectRow } from './controls';

interface PhoneControlsProps {
  device: Device;
  onRestart(): void;
}

export function PhoneControls({ device, onRestart }: PhoneControlsProps): ReactElement {
  const { network, storage, locale } = device;
  const isConnected = useSyncExternalStore(network.subscribe, network.isConnected);
  const [isDiskFull, setIsDiskFull] = useState(false);

  return (
    <>
      <CheckboxRow
        label="Airplane mode"
        value={!isConnected}
        onChange={(isOn) => network.setConnected(!isOn)}
      />
      <CheckboxRow
        label="Disk full"
        value={isDiskFull}
        onChange={(isFull) => {
          storage.setDiskFull(isFull);
          setIsDiskFull(isFull);
        }}
      />
      <SelectRow
        label="System language"
        value={locale.getLanguageCodes()[0] ?? 'ja'}
        options={['ja', 'en']}
        onChange={(languageCode) => {
          locale.setLanguageCodes([languageCode]);
          onRestart();
        }}
      />
    </>
  );
}
