/** State that describes the phone and outlives any connection. */
export function createDeviceState({ appVersion }) {
  return {
    /** 'launching', 'unreadable', 'unpaired' or 'paired' */
    phase: 'launching',
    /** `{ reason: 'revoked' | 'unpairedLocally', unsentActionCount }` */
    welcomeNotice: null,
    /** `{ serverUrl, step, errorCode }` */
    pairing: null,
    appVersion,
    deviceName: '',
    isForeground: false,
    isOnline: true,
  };
}

/** State that belongs to one connection and is reset when it is wiped. */
export function createSessionState() {
  return {
    connection: null,
    hasStorageError: false,

    // The server's alerts, without the effect of pending actions.
    alertsById: new Map(),
    timelines: new Map(),
    isCacheLoaded: false,
    lastSyncAt: null,
    hasSyncError: false,
    omittedAlertCount: 0,
    malformedAlertCount: 0,
    /** 'connecting', 'live' or 'reconnecting' */
    socketStatus: 'connecting',
    closedRange: null,
    closedList: { status: 'idle', hasMore: false },
    visibleAlertId: null,
    /** `{ alertId, code: 'notFound' | 'failed' }` */
    detailError: null,
    /** `{ alertId, status, text }` */
    assistant: null,

    pendingActions: [],
    failedActions: [],
    noteDrafts: new Map(),

    ringEnabled: true,
    pushRegistration: {
      pushToken: null,
      sentPushToken: null,
      permission: 'undetermined',
      errorCode: null,
      lastSentAt: null,
    },
    systemStatus: null,
    recentPushIds: [],
    notificationResponseIds: [],
    burstStartedAt: null,
    /** Pushed alerts that nobody has handled yet. */
    notifiedAlerts: [],
    /** Notification id to the revision that was last posted. */
    postedRevisions: new Map(),
    incomingCall: null,
    /** The id of the ringing notification, once it has been posted. */
    postedRingId: null,
    ringSuppression: null,
    /** `{ status, durationMs, arrivedAt }` */
    testPush: null,
    testRingStartedAt: null,

    /** `{ screen: 'openAlerts' }` or `{ screen: 'alertDetail', alertId }` */
    navigationRequest: null,
    toasts: [],
  };
}
