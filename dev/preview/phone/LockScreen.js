import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import moment from 'moment';
import { useState } from 'react';
import { LockScreenApp } from '../../../src/LockScreenApp';
import { usePolledValue } from '../usePolledValue';

function hasFullScreenIntent({ notifications, systemSettings }) {
  return (
    systemSettings.getStatus().isFullScreenAllowed &&
    notifications.getDisplayed().some(({ kind }) => kind === 'incomingCall')
  );
}

/** Covers the app in the background. On Android an incoming call covers it in turn. */
export function LockScreen({ phone, rootProps }) {
  const isCallVisible = usePolledValue(() => hasFullScreenIntent(phone));
  const time = usePolledValue(() => moment().format('HH:mm'));
  const [lockScreen] = useState(() => ({
    ...phone.lockScreen,
    openApp: () => phone.appState.setForeground(true),
  }));

  if (isCallVisible) {
    return (
      <div className="screen-layer">
        <LockScreenApp {...rootProps} lockScreen={lockScreen} />
      </div>
    );
  }
  return (
    <div className="screen-layer lock-screen">
      <p>{moment().format('dddd D MMMM')}</p>
      <time>{time}</time>
      <button onClick={lockScreen.openApp}>
        <LockKeyhole size={18} />
        Unlock
      </button>
    </div>
  );
}
