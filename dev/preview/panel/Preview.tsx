import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';

import type { Device } from '../../standIns/device';
import { Card, SelectRow } from './controls';
import { DemoCard } from './DemoCard';
import { HealthStoreCard } from './HealthStoreCard';
import { MailboxCard } from './MailboxCard';
import { NotificationsCard } from './NotificationsCard';
import { PhoneControls } from './PhoneControls';
import { usePanelData } from './usePanelData';

const SCREEN_SIZES = ['390 × 844', '320 × 568', '430 × 932'] as const;

export function Preview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<Device>();
  const [screenSize, setScreenSize] = useState<string>(SCREEN_SIZES[0]);
  const panelData = usePanelData();

  useEffect(() => {
    // The app's page posts a message on each launch.
    const connectDevice = (): void => setDevice(frameRef.current?.contentWindow?.device);
    window.addEventListener('message', connectDevice);
    return () => window.removeEventListener('message', connectDevice);
  }, []);

  const launchApp = (url: string): void => {
    setDevice(undefined);
    frameRef.current?.contentWindow?.location.replace(url);
  };

  const [width, height] = screenSize.split(' × ');
  const sizeVariables = { '--screen-width': `${width}px`, '--screen-height': `${height}px` };

  return (
    <main>
      <div className="phone" style={sizeVariables as CSSProperties}>
        <iframe ref={frameRef} title="Ayumi" src="/app" />
        <a className="camera" href="#panel">
          Panel
        </a>
      </div>
      <aside id="panel">
        <header>
          <h1>Ayumi preview</h1>
          <p className="muted">The real app and server, on a simulated phone.</p>
        </header>
        <div className="cards">
          {panelData && <DemoCard demo={panelData.demo} />}
          <MailboxCard mails={panelData?.mails} />
          <Card title="Phone">
            {device && <PhoneControls device={device} onRestart={() => launchApp('/app')} />}
            <SelectRow
              label="Screen"
              value={screenSize}
              options={SCREEN_SIZES}
              onChange={setScreenSize}
            />
            <div className="actions">
              <button onClick={() => launchApp('/app')}>Restart app</button>
              <button onClick={() => launchApp('/app?fresh-install')}>Fresh install</button>
            </div>
          </Card>
          {device && <HealthStoreCard healthStore={device.healthStore} />}
          {device && <NotificationsCard notifications={device.notifications} />}
        </div>
      </aside>
    </main>
  );
}
