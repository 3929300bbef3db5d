function createStatusFault(label, platform, getStatus) {
  return {
    label,
    platform,
    isSystemSetting: true,
    apply: ({ phone }, isOn) => phone.systemSettings.setStatus(getStatus(isOn)),
  };
}

/**
 * A fault with a `label` has a toggle in the panel. One without `apply` is read
 * where it takes effect.
 */
export const PHONE_FAULTS = {
  offline: {
    apply({ phone }, isOn) {
      phone.network.setOnline(!isOn);
      phone.backgroundTasks.run();
    },
  },
  notificationsRefused: {
    label: 'Push refused',
    isSystemSetting: true,
    apply: ({ phone }, isOn) =>
      phone.pushService.setPermission(isOn ? 'denied' : 'granted'),
  },
  noDistributor: {
    label: 'No distributor',
    platform: 'android',
    isSystemSetting: true,
    apply({ phone }, isOn) {
      phone.pushService.setTokenError(isOn ? 'noDistributor' : null);
      if (isOn) {
        phone.pushService.rotateToken(null);
      }
    },
  },
  silentRinger: createStatusFault('Silent ringer', 'android', isOn => ({
    ringerMode: isOn ? 'silent' : 'normal',
  })),
  doNotDisturb: createStatusFault('Do Not Disturb', 'android', isOn => ({
    isDoNotDisturbBlocking: isOn,
  })),
  callsSilenced: createStatusFault('Calls silenced', 'android', isOn => ({
    isCallChannelSilenced: isOn,
  })),
  fullScreenRefused: createStatusFault('No full screen', 'android', isOn => ({
    isFullScreenAllowed: !isOn,
  })),
  batteryRestricted: createStatusFault('Battery saver', 'android', isOn => ({
    isBatteryRestricted: isOn,
  })),
  soundsRefused: createStatusFault('Sounds off', 'ios', isOn => ({
    isSoundAllowed: !isOn,
  })),
  cameraRefused: {
    label: 'Camera refused',
    isSystemSetting: true,
    apply({ phone }, isOn) {
      phone.cameraPermission.setResponse(!isOn);
      phone.cameraPermission.setGranted(!isOn);
    },
  },
  noCamera: {
    label: 'No camera',
    apply: ({ camera }, isOn) => camera.setAvailable(!isOn),
  },
  untrustedCertificate: { label: 'Untrusted CA' },
  keychainFailure: {
    label: 'Keychain fails',
    apply: ({ phone }, isOn) => phone.keychain.setFailing(isOn),
  },
  storageFailure: {
    label: 'Storage fails',
    apply: ({ phone }, isOn) => phone.storage.setFailing(isOn),
  },
};
