import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import ServerOff from 'lucide-react-native/icons/server-off';
import ShieldExclamationPoint from 'lucide-react-native/icons/shield-exclamation-point';

/**
 * Keyed by `pairing.errorCode`. `shouldChangeDetails` marks the failures that
 * the same URL and token would repeat.
 */
export const PAIRING_FAILURES = {
  unreachable: {
    icon: CloudOff,
    title: 'Server unreachable',
    getMessage: host =>
      `There was no answer from ${host}. Check the address, your network and any VPN, then retry.`,
  },
  invalidToken: {
    icon: KeyRound,
    title: 'Token invalid or expired',
    getMessage: host =>
      `A token works only once. Get a new one from your profile on ${host}, then scan or enter it.`,
    shouldChangeDetails: true,
  },
  notAlertingServer: {
    icon: ServerOff,
    title: 'Not an alerting server',
    getMessage: host =>
      `Something else answered at ${host}. Compare the address, port and path with those in your profile.`,
    shouldChangeDetails: true,
  },
  certificate: {
    icon: ShieldExclamationPoint,
    title: 'Certificate error',
    getMessage: host =>
      `This phone doesn’t trust the certificate of ${host}. If your team runs its own certificate authority, install it on this phone.`,
  },
  appOutdated: {
    icon: CircleArrowUp,
    title: 'Pagebell needs an update',
    getMessage: host =>
      `The server at ${host} is newer than this app. Install the latest Pagebell, then pair again.`,
  },
  serverError: {
    icon: ServerOff,
    title: 'Server error',
    getMessage: host =>
      `The server at ${host} couldn’t finish pairing. Retry, and tell its administrator if it keeps failing.`,
  },
  storage: {
    icon: HardDrive,
    title: 'Couldn’t save the pairing',
    getMessage: host =>
      `Free up space or restart this phone, then pair with a new token from your profile on ${host}.`,
    shouldChangeDetails: true,
  },
};
