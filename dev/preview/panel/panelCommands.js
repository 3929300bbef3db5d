import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import Link from 'lucide-react-native/icons/link';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Zap from 'lucide-react-native/icons/zap';

function createServerCommand(label, Icon, controlName, options) {
  return {
    label,
    Icon,
    run: controls => controls.callServer(controlName, options),
  };
}

export const PUSH_COMMANDS = [
  {
    ...createServerCommand('Incoming call', BellRing, 'triggerAlerts', {
      ring: true,
      fields: { severity: 'critical' },
    }),
    isPrimary: true,
  },
  createServerCommand('Single alert', Bell, 'triggerAlerts'),
  createServerCommand('Burst of 5', Layers, 'triggerAlerts', {
    count: 5,
    ring: true,
    durationMs: 2000,
  }),
  createServerCommand('Burst of 500', Zap, 'triggerAlerts', {
    count: 500,
    ring: true,
    durationMs: 10000,
  }),
  {
    label: 'Duplicate push',
    Icon: Copy,
    async run(controls) {
      await controls.callServer('triggerAlerts', { ring: true });
      await controls.callServer('repeatLastPush');
    },
  },
  createServerCommand('Late push', Hourglass, 'sendLatePush'),
];

export const TEAM_COMMANDS = [
  createServerCommand('Acknowledge one', Check, 'applyRemoteAction', {
    action: 'acknowledge',
  }),
  createServerCommand('Resolve one', CheckCheck, 'applyRemoteAction', {
    action: 'resolve',
  }),
  {
    label: 'Revoke the phone',
    Icon: ShieldOff,
    // The app learns of a revocation only from its next request.
    async run(controls) {
      await controls.callServer('revokeDevices');
      await controls.pullToRefresh();
    },
  },
];

export const PAIRING_COMMANDS = [
  {
    label: 'Show the QR code',
    Icon: QrCode,
    isPrimary: true,
    run: controls => controls.scanPairingCode(),
  },
  {
    label: 'Pair automatically',
    Icon: Link,
    run: controls => controls.pairDevice(),
  },
];

export function getAppCommands({ isForeground }) {
  return [
    {
      label: isForeground ? 'Lock' : 'Unlock',
      Icon: isForeground ? LockKeyhole : Smartphone,
      run: controls =>
        controls.setAppState(isForeground ? 'background' : 'active'),
    },
    {
      label: 'Refresh',
      Icon: ArrowDownToLine,
      run: controls => controls.pullToRefresh(),
    },
    {
      label: 'Restart',
      Icon: RotateCw,
      run: controls => controls.restartApp(),
    },
    {
      label: 'Fresh install',
      Icon: Eraser,
      run: controls => controls.reinstallApp(),
    },
  ];
}
