import { formatLocalTime } from '../../server/src/domain/dates';
import type { Device } from '../standIns/device';

const REFRESH_INTERVAL_MS = 5_000;
const SIGNAL_PATH = 'M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z';
const AIRPLANE_PATH =
  'M18 6q0-1.3-2-1.3h-4L7 0H5l2.5 4.7H3.5L2 3H.5l1 3-1 3H2l1.5-1.7h4L5 12h2l5-4.7h4q2 0 2-1.3z';

function drawStatusBar(time: string, isConnected: boolean): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 390 47">
    <text x="68" y="30" text-anchor="middle" font-family="system-ui, sans-serif" font-size="16" font-weight="600">${time}</text>
    <path transform="translate(300 18)" d="${isConnected ? SIGNAL_PATH : AIRPLANE_PATH}"/>
    <rect x="328.5" y="18.5" width="23" height="11" rx="3.5" fill="none" stroke="#000"/>
    <rect x="330.5" y="20.5" width="16" height="7" rx="1.5"/>
    <rect x="353" y="22" width="1.5" height="4" rx=".75"/>
  </svg>`;
}

/** Keeps the time and the airplane-mode icon of the simulated status bar current. */
export function startStatusBar({ clock, network }: Device): void {
  const { style } = document.querySelector('.status-bar') as HTMLElement;
  const updateStatusBar = (): void => {
    const time = formatLocalTime(clock.getTime());
    const image = encodeURIComponent(drawStatusBar(time, network.isConnected()));
    style.maskImage = `url("data:image/svg+xml,${image}")`;
  };
  network.subscribe(updateStatusBar);
  setInterval(updateStatusBar, REFRESH_INTERVAL_MS);
}
