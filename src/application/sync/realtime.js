import { parseId, parseTime } from '../../domain/fieldParsing';
import { selectIsSendPossible } from '../selectors';

/** Keeps a socket open while the app is in the foreground and online. */
export function startRealtime({ scope, adapters, scheduleFetch, onReconnect }) {
  let closeSocket = null;

  function handleConnect() {
    const hasMissedEvents = scope.getState().socketStatus === 'reconnecting';
    scope.setState({ socketStatus: 'live' });
    if (hasMissedEvents) {
      onReconnect();
    }
  }

  function handleAlertEvent(event) {
    const alertId = parseId(event?.alertId);
    if (alertId) {
      scheduleFetch({ alertId, updatedAt: parseTime(event.updatedAt) });
    }
  }

  function openSocket() {
    const { serverUrl, accessToken } = scope.getState().connection;
    return adapters.socketClient.connect({
      serverUrl,
      accessToken,
      onConnect: handleConnect,
      onDisconnect: () => scope.setState({ socketStatus: 'reconnecting' }),
      onAlertEvent: handleAlertEvent,
    });
  }

  scope.watchState(
    state => state.isForeground && selectIsSendPossible(state),
    shouldConnect => {
      closeSocket?.();
      scope.setState({ socketStatus: 'connecting' });
      closeSocket = shouldConnect ? scope.addCleanup(openSocket()) : null;
    },
  );
}
