import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  applyChange,
  renderOpenAlerts,
} from '../../support/alertScreens';

jest.useFakeTimers();

const DETAIL_ROUTE = 'GET /alerts/a-1';

function renderWithEmptyCache() {
  return renderOpenAlerts({
    configure: ({ server }) => server.failRequests('GET /alerts'),
  });
}

/** Makes the request that a press on the alert's notification makes. */
async function requestDetail({ store }) {
  const navigationRequest = { screen: 'alertDetail', alertId: 'a-1' };
  await applyChange(() => store.setState({ navigationRequest }));
  await advanceClock();
}

test('shows a skeleton while it fetches an alert that is not cached', async () => {
  const { application, server } = await renderWithEmptyCache();
  server.deferNextReply(DETAIL_ROUTE);

  await requestDetail(application);

  expect(screen.getByLabelText('Loading alert')).toBeOnTheScreen();
});

test('fetches the alert again on Retry', async () => {
  const { application, pressButton, server } = await renderWithEmptyCache();
  const restoreRequests = server.failRequests(DETAIL_ROUTE);
  await requestDetail(application);
  expect(screen.getByText('Couldn’t load this alert')).toBeOnTheScreen();
  restoreRequests();

  await pressButton('Retry');

  expect(screen.getByText('Disk 86% full on logs-3')).toBeOnTheScreen();
});
