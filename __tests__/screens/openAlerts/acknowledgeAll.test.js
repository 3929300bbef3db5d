import { screen } from '@testing-library/react-native';
import { renderOpenAlerts } from '../../support/alertScreens';
import { buildAlert, buildAlerts } from '../../support/fixtures';

jest.useFakeTimers();

async function renderConfirmation() {
  const context = await renderOpenAlerts({ alerts: buildAlerts(2) });
  await context.pressButton('Acknowledge all 2');
  return context;
}

test('is not offered for a single triggered alert', async () => {
  await renderOpenAlerts({
    alerts: [buildAlert(), buildAlert({ id: 'a-2', status: 'acknowledged' })],
  });

  expect(screen.queryByText(/Acknowledge all/)).toBeNull();
});

test('reports the result in one toast', async () => {
  const { pressButton } = await renderConfirmation();

  await pressButton('Acknowledge');

  expect(screen.getByRole('alert')).toHaveTextContent('2 alerts acknowledged');
});

test('sends nothing when cancelled', async () => {
  const { pressButton, server } = await renderConfirmation();

  await pressButton('Cancel');

  expect(server.getRoutes()).toEqual([]);
});

test('leaves out an alert that arrives during the confirmation', async () => {
  const { addAlert, getServerAlert, pressButton } = await renderConfirmation();
  await addAlert({ id: 'new' });

  await pressButton('Acknowledge');

  expect(getServerAlert('a-2').status).toBe('acknowledged');
  expect(getServerAlert('new').status).toBe('triggered');
});

test('leaves out an alert that the search hides', async () => {
  const { getServerAlert, pressButton, user } = await renderOpenAlerts({
    alerts: [
      ...buildAlerts(2),
      buildAlert({ id: 'hidden', title: 'Queue stalled' }),
    ],
  });
  await pressButton('Search');
  await user.type(screen.getByLabelText('Search alerts'), 'disk');

  await pressButton('Acknowledge all 2');
  await pressButton('Acknowledge');

  expect(getServerAlert('a-2').status).toBe('acknowledged');
  expect(getServerAlert('hidden').status).toBe('triggered');
});
