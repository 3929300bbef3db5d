import { screen } from '@testing-library/react-native';
import { advanceClock, getRow } from '../../support/alertScreens';
import { getAnnouncements } from '../../support/announcements';
import { renderClosedAlerts } from '../../support/closedAlertsScreen';

jest.useFakeTimers();

const ROUTE = 'POST /assistant';
const ANSWER = 'A summary of a-1.';

async function renderClosedDetail() {
  const context = await renderClosedAlerts();
  await context.user.press(getRow('a-1'));
  await advanceClock();
  return context;
}

test('sends nothing to the assistant before Ask AI is pressed', async () => {
  const { server } = await renderClosedDetail();

  expect(server.getRoutes()).not.toContain(ROUTE);
});

test('shows progress until the answer arrives', async () => {
  const { server, pressButton } = await renderClosedDetail();
  server.deferNextReply(ROUTE);

  await pressButton('Ask AI');

  expect(screen.getByText('Asking your server’s assistant…')).toBeOnTheScreen();
});

test('lets the user select the answer', async () => {
  const { pressButton } = await renderClosedDetail();

  await pressButton('Ask AI');

  expect(screen.getByText(ANSWER)).toHaveProp('selectable', true);
});

test('shows markup in the answer as plain text', async () => {
  const text = '**Cause:** <b>a full disk</b> [runbook](https://example.com)';
  const { server, pressButton } = await renderClosedDetail();
  server.stubResponse(ROUTE, { status: 200, body: { text } });

  await pressButton('Ask AI');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('announces the answer', async () => {
  const { pressButton } = await renderClosedDetail();

  await pressButton('Ask AI');

  expect(getAnnouncements().at(-1)).toBe('The answer is ready');
});

test('offers no Retry when the server has no assistant', async () => {
  const { server, pressButton } = await renderClosedDetail();
  server.stubResponse(ROUTE, { status: 501 });

  await pressButton('Ask AI');

  expect(screen.getByText('Not enabled on your server')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

test('shows the answer on Retry after a failure', async () => {
  const { server, pressButton } = await renderClosedDetail();
  const restoreRequests = server.failRequests(ROUTE);
  await pressButton('Ask AI');
  expect(screen.getByText('Couldn’t get an answer')).toBeOnTheScreen();
  restoreRequests();

  await pressButton('Retry');

  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
});

test.each(['Cancel', 'Close'])('aborts the request on %s', async buttonName => {
  const { server, pressButton } = await renderClosedDetail();
  server.deferNextReply(ROUTE);
  await pressButton('Ask AI');

  await pressButton(buttonName);

  const request = server.requests.find(({ route }) => route === ROUTE);
  expect(request.signal.aborted).toBe(true);
});

test('returns to the detail on Done', async () => {
  const { pressButton } = await renderClosedDetail();
  await pressButton('Ask AI');

  await pressButton('Done');

  expect(screen.queryByText(ANSWER)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask AI' })).toBeOnTheScreen();
});
