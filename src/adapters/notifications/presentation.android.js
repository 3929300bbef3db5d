import notifyKit, {
  AndroidCategory,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from 'react-native-notify-kit';
import { CHANNEL_IDS } from './channelIds';

const ACCENT_COLOR = '#2563EB';
const ALERT_GROUP_ID = 'alerts';
// Without `launchActivity`, an action runs in the background, also when locked.
const ACKNOWLEDGE_ACTION = {
  title: 'Acknowledge',
  pressAction: { id: 'acknowledge' },
};
const SILENCE_ACTION = { title: 'Silence', pressAction: { id: 'silence' } };

const OPTIONS_BY_KIND = {
  incomingCall: {
    channelId: CHANNEL_IDS.calls,
    category: AndroidCategory.CALL,
    visibility: AndroidVisibility.PUBLIC,
    loopSound: true,
    fullScreenAction: {
      id: 'fullScreen',
      launchActivity: 'app.pagebell.IncomingCallActivity',
    },
    actions: [ACKNOWLEDGE_ACTION, SILENCE_ACTION],
  },
  testRing: { channelId: CHANNEL_IDS.calls, loopSound: true },
  alert: {
    channelId: CHANNEL_IDS.alerts,
    groupId: ALERT_GROUP_ID,
    groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
    actions: [ACKNOWLEDGE_ACTION],
  },
  summary: {
    channelId: CHANNEL_IDS.alerts,
    groupId: ALERT_GROUP_ID,
    groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
    groupSummary: true,
    // Cancelling a summary cancels every notification in its group.
    autoCancel: false,
  },
  notice: { channelId: CHANNEL_IDS.notices },
};

// notify-kit parses title and body as HTML on Android.
function escapeHtml(text) {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

// The channel sets the sound. A single notification is muted only as the child
// of a group that leaves alerting to its summary.
function buildSilentOptions({ groupId = 'silent' }) {
  return { groupId, groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY };
}

export function registerNotificationTypes() {
  const defaults = { importance: AndroidImportance.HIGH, sound: 'default' };
  return notifyKit.createChannels([
    {
      ...defaults,
      id: CHANNEL_IDS.alerts,
      name: 'Alerts',
      description: 'New alerts from your server',
    },
    {
      ...defaults,
      id: CHANNEL_IDS.notices,
      name: 'Notices',
      description: 'Actions that were not sent, and changes to your pairing',
    },
  ]);
}

export function buildPresentation(notification) {
  const { kind, postedAt, isSilent, timeoutMs } = notification;
  const options = OPTIONS_BY_KIND[kind];
  const body = escapeHtml(notification.body);
  return {
    title: escapeHtml(notification.title),
    body,
    android: {
      smallIcon: 'ic_notification',
      color: ACCENT_COLOR,
      pressAction: { id: 'default' },
      timestamp: postedAt,
      showTimestamp: true,
      timeoutAfter: timeoutMs,
      ...options,
      ...(isSilent && !options.groupSummary && buildSilentOptions(options)),
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  };
}
