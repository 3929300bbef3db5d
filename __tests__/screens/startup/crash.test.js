import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { startApplication } from '../../support/startApplication';
import { pressByRole } from '../../support/userActions';

jest.useFakeTimers();

function ThrowingCamera() {
  throw new Error('QrCamera failed to render.');
}

async function renderCrashedApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { user } = await renderApp({
    ...(await startApplication({ isPaired: false })),
    camera: { QrCamera: ThrowingCamera },
    onError: jest.fn(),
  });
  await pressByRole(user, 'button', 'Scan QR code');
  return { user };
}

test('replaces a screen that throws', async () => {
  await renderCrashedApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('returns to the first screen on Restart', async () => {
  const { user } = await renderCrashedApp();

  await pressByRole(user, 'button', 'Restart');

  expect(screen.getByRole('heading', { name: 'Pagebell' })).toBeOnTheScreen();
});
