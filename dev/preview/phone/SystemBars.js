import moment from 'moment';
import { useStore } from 'zustand';
import { usePolledValue } from '../usePolledValue';

export const SYSTEM_BAR_INSETS = { top: 54, right: 0, bottom: 28, left: 0 };

const SIGNAL_ICON =
  '<path d="M3 15v-2M7.5 15v-4M12 15V8M16.5 15V5" stroke-width="3"/>';
const WIFI_ICON =
  '<path d="M26 8a11 11 0 0 1 15 0M29 11.5a6.5 6.5 0 0 1 9 0" stroke-width="2"/>' +
  '<path d="M33.5 15h0" stroke-width="3"/>';
const AIRPLANE_ICON =
  '<path d="M27 10h14M32 4l4 6-4 6M26 7.5l2 2.5-2 2.5" stroke-width="2.4"/>';
const BATTERY_ICON =
  '<rect x="49.5" y="4.5" width="22" height="12" rx="3.5"/><path d="M74 9v3"/>' +
  '<rect x="52" y="7" width="14" height="7" rx="1.5" fill="black"/>';

function createMaskStyle(markup) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 76 20">${markup}</svg>`;
  return { maskImage: `url("data:image/svg+xml,${encodeURIComponent(svg)}")` };
}

/**
 * StatusBar has no effect in a browser, so each item is a mask over a backdrop
 * filter that makes it white on a dark screen and black on a light one.
 */
export function SystemBars({ store }) {
  const time = usePolledValue(() => moment().format('HH:mm'));
  const isOffline = useStore(store, state => state.faults.offline);
  const networkIcons = isOffline ? AIRPLANE_ICON : SIGNAL_ICON + WIFI_ICON;
  const timeStyle = createMaskStyle(
    `<text y="16" font-family="Roboto, system-ui" font-size="16" font-weight="600">${time}</text>`,
  );
  const iconStyle = createMaskStyle(
    `<g fill="none" stroke="black" stroke-linecap="round">${networkIcons}${BATTERY_ICON}</g>`,
  );

  return (
    <>
      <div className="system-item status-time" style={timeStyle} />
      <div className="system-item status-icons" style={iconStyle} />
      <div className="system-item home-indicator" />
    </>
  );
}
