import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  applyChange,
  getRow,
  renderAlertDetail,
  renderOpenAlerts,
} from '../support/alertScreens';
import { buildAlert } from '../support/fixtures';

jest.useFakeTimers();

function pressBack() {
  return applyChange(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('closes a sheet and stays on its screen', async () => {
  const { pressButton } = await renderAlertDetail();
  await pressButton('Resolve');

  await pressBack();

  expect(screen.getByText('Timeline')).toBeOnTheScreen();
});

test('silences a call and leaves the sheet behind it open', async () => {
  const { getServerAlert, phone, pressButton, sendPush } =
    await renderAlertDetail();
  await pressButton('Resolve');
  await sendPush(buildAlert(), { ring: true });

  await pressBack();

  expect(phone.getDeviceState().isRinging).toBe(false);
  expect(getServerAlert('a-1').status).toBe('triggered');
  expect(screen.getByText('Resolve this alert?')).toBeOnTheScreen();
});

test('closes the search', async () => {
  const { pressButton } = await renderOpenAlerts();
  await pressButton('Search');

  await pressBack();

  expect(screen.queryByLabelText('Search alerts')).toBeNull();
});

test('returns from a search result to the search', async () => {
  const { pressButton, user } = await renderOpenAlerts();
  await pressButton('Search');
  await user.press(getRow('a-1'));

  await pressBack();

  expect(screen.getByLabelText('Search alerts')).toBeOnTheScreen();
});
