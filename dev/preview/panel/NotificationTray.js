import Inbox from 'lucide-react-native/icons/inbox';
import Plane from 'lucide-react-native/icons/plane';
import Volume2 from 'lucide-react-native/icons/volume-2';
import moment from 'moment';

const KIND_ORDER = ['incomingCall', 'testRing', 'notice', 'summary', 'alert'];
const ACTION_LABELS = { acknowledge: 'Acknowledge', silence: 'Silence' };
const ACTIONS_BY_PLATFORM = {
  android: { incomingCall: ['acknowledge', 'silence'], alert: ['acknowledge'] },
  ios: { incomingCall: ['acknowledge'], alert: ['acknowledge'] },
};

function compareNotifications(first, second) {
  return (
    KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
    second.postedAt - first.postedAt
  );
}

function NotificationCard({ notification, platform, onPress }) {
  const { id, kind, title, body, postedAt } = notification;
  const actions = ACTIONS_BY_PLATFORM[platform][kind] ?? [];

  return (
    <li className="notification" data-kind={kind}>
      <button className="content" onClick={() => onPress(id, 'open')}>
        <strong>{title}</strong>
        <time>{moment(postedAt).format('HH:mm')}</time>
        <span>{body}</span>
      </button>
      {actions.map(action => (
        <button
          key={action}
          className="action"
          onClick={() => onPress(id, action)}
        >
          {ACTION_LABELS[action]}
        </button>
      ))}
    </li>
  );
}

export function NotificationTray({ controls, state }) {
  const { isRinging, ringCount, notifications } = state;
  const isOffline = Boolean(state.faults.offline);
  const hasFault = Object.values(state.faults).includes(true);

  return (
    <aside className="card tray" aria-label="Notification tray">
      <button
        className="tile"
        aria-pressed={isOffline}
        onClick={() => controls.setOnline(isOffline)}
      >
        <Plane size={18} />
        <strong>Airplane mode</strong>
        <span aria-hidden>{isOffline ? 'On' : 'Off'}</span>
      </button>
      <div className="tile" role="status" data-ringing={isRinging}>
        <Volume2 size={18} />
        <strong>{isRinging ? 'Ringing' : 'Not ringing'}</strong>
        <span>
          {ringCount} {ringCount === 1 ? 'ring' : 'rings'} so far
        </span>
      </div>
      <h2>Notifications</h2>
      {notifications.length === 0 ? (
        <div className="tray-empty">
          <Inbox size={28} strokeWidth={1.5} />
          <p>Send an alert, and its notification appears here.</p>
        </div>
      ) : (
        <ul>
          {notifications.toSorted(compareNotifications).map(notification => (
            <NotificationCard
              key={notification.id}
              notification={notification}
              platform={state.platform}
              onPress={controls.pressNotification}
            />
          ))}
        </ul>
      )}
      {state.settingsScreen && hasFault && (
        <p className="tray-note">
          A phone would now show its system settings ({state.settingsScreen}).
          Here, switch the fault off instead.
        </p>
      )}
    </aside>
  );
}
