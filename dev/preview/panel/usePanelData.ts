import { useEffect, useState } from 'react';

import type { Demo } from '../../demo/seedDemoOnce';
import type { Mail } from '../../runner/mailbox';

const POLL_INTERVAL_MS = 1_000;

export interface PanelData {
  demo: Demo;
  mails: Mail[];
}

/** `null` while the dev runner does not answer. */
export function usePanelData(): PanelData | null {
  const [panelData, setPanelData] = useState<PanelData | null>(null);
  useEffect(() => {
    const loadPanelData = (): Promise<void> =>
      fetch('/panel-data')
        .then((response) => response.json())
        .then(setPanelData, () => setPanelData(null));
    void loadPanelData();
    const timer = setInterval(loadPanelData, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return panelData;
}
