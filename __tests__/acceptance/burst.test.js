import { screen } from '@testing-library/react-native';
import {
  countListRequests,
  findAllRows,
  getBurstOutcome,
  triggerBurst,
} from './support/burst';
import { findButton } from './support/interactions';
import { startPairedApp } from './support/startApp';

test('coalesces a burst of five in the foreground', async () => {
  const app = await startPairedApp();
  const initialRequestCount = countListRequests(app.server);

  await triggerBurst(app.server);
  await screen.findByText('+4 more alerts');
  await app.user.press(await findButton('Silence'));
  await app.waitForPushHandlers();

  expect(getBurstOutcome(app, initialRequestCount)).toEqual({
    groupTitles: ['5 new alerts'],
    ringCount: 1,
    listRequestCount: 1,
  });
  expect(await findAllRows()).toHaveLength(5);
});
