import { screen } from '@testing-library/react-native';
import { applyChange } from '../support/alertScreens';
import { buildPush } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { startApplication } from '../support/startApplication';

jest.useFakeTimers();

function FailingShimmer() {
  throw new Error('Shimmer failed to render');
}

test('a crashed screen does not hide an incoming call', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const onError = jest.fn();
  const context = await startApplication({
    configure: ({ server }) =>
      server.interceptRequests(/alerts/, () => new Promise(() => {})),
  });
  await renderApp({ ...context, Shimmer: FailingShimmer, onError });
  expect(onError).toHaveBeenCalled();

  await applyChange(() =>
    context.phone.pushService.deliver(buildPush({ ring: true })),
  );

  expect(screen.getByText('Incoming alert')).toBeOnTheScreen();
});
