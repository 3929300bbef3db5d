import { screen } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';
import { renderAlertDetail } from '../../support/alertScreens';

jest.useFakeTimers();

const RUNBOOK_URL = 'https://wiki.example.com/disk';
const LONG_DESCRIPTION = `${'Pod restarted. '.repeat(900)}Last line`;
const MANY_LABELS = Object.fromEntries(
  Array.from({ length: 37 }, (_, index) => [`key${index}`, 'value']),
);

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

test('collapses a long description', async () => {
  await renderAlertDetail({ description: LONG_DESCRIPTION });

  expect(screen.queryByText(/Last line/)).toBeNull();
});

test('expands a collapsed description', async () => {
  const { pressButton } = await renderAlertDetail({
    description: LONG_DESCRIPTION,
  });

  await pressButton('Show full description');

  expect(screen.getByText(/Last line/)).toBeOnTheScreen();
});

test('collapses a large label set', async () => {
  await renderAlertDetail({ labels: MANY_LABELS });

  expect(screen.getAllByText('value')).toHaveLength(3);
});

test('expands a collapsed label set', async () => {
  const { pressButton } = await renderAlertDetail({ labels: MANY_LABELS });

  await pressButton('Show all 37 labels');

  expect(screen.getAllByText('value')).toHaveLength(37);
});
