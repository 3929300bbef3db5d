import { Platform } from 'react-native';
import { getDeviceName, getModel, getVersion } from 'react-native-device-info';

// iOS 16+ reports only the device family, and some Android phones no name.
const GENERIC_NAMES = ['', 'iPad', 'iPhone', 'unknown'];

export const device = {
  platform: Platform.OS,
  appVersion: getVersion(),

  async getDeviceName() {
    const name = await getDeviceName();
    return GENERIC_NAMES.includes(name) ? getModel() : name;
  },
};
