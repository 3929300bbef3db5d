import { screen } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';
import { applyChange, renderAlertDetail } from '../../support/alertScreens';
import { OTHER_USER_NAME } from '../../support/fixtures';

jest.useFakeTimers();

const RUNBOOK_URL = 'https://wiki.example.com/disk';

test('shows every field from the cache before the server replies', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 3, 12));
  await renderAlertDetail(
    {},
    { configure: ({ server }) => server.deferNextReply('GET /alerts/a-1') },
  );

  for (const text of [
    'Disk 86% full on logs-3',
    'High',
    'Triggered',
    'logging',
    'Prometheus',
    /^Today, 03:10/,
    /^The volume will be full/,
    'cluster',
    'prod-eu-1',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('adds a teammate’s action to the timeline as it happens', async () => {
  const { server } = await renderAlertDetail();

  await applyChange(() => server.applyRemoteAction('a-1', 'acknowledge'));

  expect(screen.getByTestId('timeline')).toHaveTextContent(
    new RegExp(`Acknowledged.*${OTHER_USER_NAME}`),
  );
});

test('loads an unavailable timeline on Retry', async () => {
  let restoreRequests;
  const { pressButton } = await renderAlertDetail(
    {},
    {
      configure({ server }) {
        restoreRequests = server.failRequests('GET /alerts/a-1');
      },
    },
  );
  expect(screen.getByText('Timeline unavailable')).toBeOnTheScreen();
  restoreRequests();

  await pressButton('Retry');

  expect(screen.getByTestId('timeline')).toHaveTextContent(/Triggered/);
});

test('replaces an alert that the server no longer has', async () => {
  await renderAlertDetail(
    {},
    {
      configure: ({ server }) =>
        server.stubResponse('GET /alerts/a-1', {
          status: 404,
          body: { error: 'not_found' },
        }),
    },
  );

  expect(screen.getByText('Alert not found')).toBeOnTheScreen();
  expect(screen.queryByText('Acknowledge')).toBeNull();
});

test.each([
  ['description', { description: `See ${RUNBOOK_URL}.` }],
  ['labels', { labels: { runbook: RUNBOOK_URL } }],
])('opens a URL in the %s', async (_, fields) => {
  const { user } = await renderAlertDetail(fields);
  Linking.openURL.mockClear();

  await user.press(screen.getByRole('link', { name: RUNBOOK_URL }));

  expect(Linking.openURL).toHaveBeenCalledWith(RUNBOOK_URL);
});

test('says when the phone cannot open a link', async () => {
  const { user } = await renderAlertDetail({ description: RUNBOOK_URL });
  const showDialog = jest.spyOn(Alert, 'alert').mockImplementation();
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await user.press(screen.getByRole('link', { name: RUNBOOK_URL }));

  expect(showDialog).toHaveBeenCalledWith(
    'Couldn’t open this link',
    expect.any(String),
  );
});

test('shows markup as selectable text', async () => {
  const description = '<a href="tel:5550100">Call</a> **now**';
  await renderAlertDetail({ description });

  expect(screen.getByText(description)).toHaveProp('selectable', true);
  expect(screen.queryByRole('link')).toBeNull();
});

test('collapses a long description until asked', async () => {
  const { pressButton } = await renderAlertDetail({
    description: `${'Pod restarted. '.repeat(900)}Last line`,
  });
  expect(screen.queryByText(/Last line/)).toBeNull();

  await pressButton('Show full description');

  expect(screen.getByText(/Last line/)).toBeOnTheScreen();
});

test('collapses a large label set until asked', async () => {
  const entries = Array.from({ length: 37 }, (_, index) => [
    `key${index}`,
    'value',
  ]);
  const { pressButton } = await renderAlertDetail({
    labels: Object.fromEntries(entries),
  });
  expect(screen.getAllByText('value')).toHaveLength(3);

  await pressButton('Show all 37 labels');

  expect(screen.getAllByText('value')).toHaveLength(37);
});
