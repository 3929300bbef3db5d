import { fireEvent, screen } from '@testing-library/react-native';
import { advanceClock, getRow } from '../../support/alertScreens';
import { getAnnouncements } from '../../support/announcements';
import {
  buildClosedAlert,
  renderClosedAlerts,
} from '../../support/closedAlertsScreen';

jest.useFakeTimers();

const END_MESSAGE = 'That’s all from the last 7 days';
const PAGE_FAILURE_TITLE = 'Couldn’t load older alerts';

function renderFirstOfTwoPages() {
  const alerts = Array.from({ length: 60 }, (_, index) =>
    buildClosedAlert(`a-${index + 1}`, Date.now() - index * 1000),
  );
  return renderClosedAlerts({ alerts });
}

async function scrollToEnd() {
  await fireEvent(screen.getByTestId('closed-alert-list'), 'endReached');
  await advanceClock();
}

test('shows progress while the next page loads', async () => {
  const { server } = await renderFirstOfTwoPages();
  server.deferNextReply('GET /alerts');

  await scrollToEnd();

  expect(screen.getByText('Loading older alerts…')).toBeOnTheScreen();
});

test('does not mark the end while a page remains', async () => {
  await renderFirstOfTwoPages();

  expect(screen.queryByText(END_MESSAGE)).not.toBeOnTheScreen();
});

test('marks the end after the last page', async () => {
  await renderFirstOfTwoPages();

  await scrollToEnd();

  expect(screen.getByText(END_MESSAGE)).toBeOnTheScreen();
});

test('keeps the loaded rows when a page fails', async () => {
  const { server } = await renderFirstOfTwoPages();
  server.failRequests('GET /alerts');

  await scrollToEnd();

  expect(screen.getByText(PAGE_FAILURE_TITLE)).toBeOnTheScreen();
  expect(getRow('a-1')).toBeOnTheScreen();
});

test('announces a failed page', async () => {
  const { server } = await renderFirstOfTwoPages();
  server.failRequests('GET /alerts');

  await scrollToEnd();

  expect(getAnnouncements()).toContain(PAGE_FAILURE_TITLE);
});

test('does not request a failed page again on scrolling', async () => {
  const { server } = await renderFirstOfTwoPages();
  server.failRequests('GET /alerts');
  await scrollToEnd();
  server.clearRequests();

  await scrollToEnd();

  expect(server.getRoutes()).toEqual([]);
});

test('loads a failed page on Retry', async () => {
  const { server, pressButton } = await renderFirstOfTwoPages();
  const restoreRequests = server.failRequests('GET /alerts');
  await scrollToEnd();
  restoreRequests();

  await pressButton('Retry');

  expect(screen.getByText(END_MESSAGE)).toBeOnTheScreen();
});
