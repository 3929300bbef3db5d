import { screen } from '@testing-library/react-native';

export function triggerBurst(server) {
  return server.controls.triggerAlerts({
    count: 5,
    durationMs: 2000,
    ring: true,
  });
}

export function countListRequests(server) {
  const { requestLog } = server.controls.getState();
  return requestLog.filter(({ path }) => path === '/alerts?status=open').length;
}

export function getBurstOutcome({ phone, server }, initialRequestCount) {
  const notifications = phone.notifications.getDisplayed();
  return {
    groupTitles: notifications
      .filter(({ kind }) => kind === 'summary')
      .map(({ title }) => title),
    ringCount: phone.getDeviceState().ringCount,
    listRequestCount: countListRequests(server) - initialRequestCount,
  };
}

export function findAllRows() {
  return screen.findAllByTestId(/^alert-row-/);
}
