import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { findButton, findRow } from './support/interactions';
import { startPairedApp } from './support/startApp';

async function openClosedAlert({ insets } = {}) {
  const alerts = [{ id: 'disk', title: 'Disk full', status: 'resolved' }];
  const app = await startPairedApp({ alerts, insets });
  await app.user.press(screen.getByText('Closed'));
  await app.user.press(await findRow('disk'));
  return app;
}

test('shows the answer for a closed alert', async () => {
  const { user } = await openClosedAlert();

  await user.press(await findButton('Ask AI'));

  expect(await screen.findByText(/“Disk full” fired/)).toBeOnTheScreen();
});

test.each([404, 501])(
  'says that the assistant is off after a %i',
  async assistantStatus => {
    const { server, user } = await openClosedAlert();
    server.controls.setSwitches({ assistantStatus });

    await user.press(await findButton('Ask AI'));

    expect(
      await screen.findByText('Not enabled on your server'),
    ).toBeOnTheScreen();
  },
);

test.each([
  ['gesture', 24],
  ['three-button', 48],
])('keeps the button above the %s navigation bar', async (_, bottomInset) => {
  await openClosedAlert({ insets: { bottom: bottomInset } });

  const button = await findButton('Ask AI');

  const actionBar = screen.getByTestId('alert-actions');
  expect(actionBar).toContainElement(button);
  expect(
    StyleSheet.flatten(actionBar.props.style).paddingBottom,
  ).toBeGreaterThan(bottomInset);
});
