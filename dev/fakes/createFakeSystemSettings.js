const DEFAULT_STATUS = {
  android: {
    isCallChannelSilenced: false,
    isAlertChannelBlocked: false,
    isFullScreenAllowed: true,
    ringerMode: 'normal',
    ringVolume: 1,
    isDoNotDisturbBlocking: false,
    isBatteryRestricted: false,
  },
  ios: { isSoundAllowed: true, isTimeSensitiveAllowed: true },
};
const SCREEN_NAMES = [
  'app',
  'notifications',
  'callChannel',
  'alertChannel',
  'fullScreen',
  'sound',
  'doNotDisturb',
  'battery',
  'pushDistributor',
];

export function createFakeSystemSettings({ platform }) {
  const status = { ...DEFAULT_STATUS[platform] };
  const openedScreens = [];
  let localNetworkRequestCount = 0;

  return {
    readStatus: async () => ({ ...status }),

    async openScreen(name) {
      if (!SCREEN_NAMES.includes(name)) {
        throw new Error(`Unknown settings screen: ${name}`);
      }
      openedScreens.push(name);
    },

    async requestLocalNetworkPermission() {
      localNetworkRequestCount += 1;
      return false;
    },

    /** Ignores the keys that this platform cannot report. */
    setStatus(partialStatus) {
      for (const key of Object.keys(status)) {
        status[key] = partialStatus[key] ?? status[key];
      }
    },

    getStatus: () => ({ ...status }),
    getOpenedScreens: () => [...openedScreens],
    getLocalNetworkRequestCount: () => localNetworkRequestCount,
  };
}
