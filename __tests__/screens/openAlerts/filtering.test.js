import { screen } from '@testing-library/react-native';
import { getListedIds, renderOpenAlerts } from '../../support/alertScreens';
import { buildAlert } from '../../support/fixtures';

jest.useFakeTimers();

function renderMixedAlerts() {
  return renderOpenAlerts({
    alerts: [
      buildAlert({ id: 'disk' }),
      buildAlert({
        id: 'queue',
        title: 'Queue stalled',
        status: 'acknowledged',
      }),
    ],
  });
}

async function renderSearch(query) {
  const context = await renderMixedAlerts();
  await context.pressButton('Search');
  await context.user.type(screen.getByLabelText('Search alerts'), query);
  return context;
}

test.each([
  ['Triggered 1', ['disk']],
  ['Acknowledged 1', ['queue']],
  ['All 2', ['disk', 'queue']],
])('the filter "%s" lists %j', async (name, expectedIds) => {
  const { pressButton } = await renderMixedAlerts();

  await pressButton(name);

  expect(getListedIds()).toEqual(expectedIds);
  expect(screen.getByRole('button', { name })).toBeSelected();
});

test('lists only the alerts that match the search', async () => {
  await renderSearch('stalled');

  expect(getListedIds()).toEqual(['queue']);
});

test('says when nothing matches', async () => {
  await renderSearch('zzz');

  expect(screen.getByText('No matching alerts')).toBeOnTheScreen();
});

test.each(['Cancel', 'Show all alerts'])('"%s" ends the search', async name => {
  const { pressButton } = await renderSearch('zzz');

  await pressButton(name);

  expect(getListedIds()).toEqual(['disk', 'queue']);
});

test('reports a new alert that the search hides', async () => {
  const { addAlert } = await renderSearch('stalled');

  await addAlert({ id: 'new' });

  expect(screen.getByText('1 new alert')).toBeOnTheScreen();
});

test('does not report a new alert that the search lists', async () => {
  const { addAlert } = await renderSearch('disk');

  await addAlert({ id: 'new' });

  expect(getListedIds()).toContain('new');
  expect(screen.queryByText('1 new alert')).toBeNull();
});

test('reveals a new alert that the status filter hides', async () => {
  const { addAlert, pressButton } = await renderMixedAlerts();
  await pressButton('Acknowledged 1');
  await addAlert({ id: 'new' });

  await pressButton('Show');

  expect(getListedIds()).toContain('new');
});
