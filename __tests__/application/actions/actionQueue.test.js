import {
  selectAlert,
  selectOpenAlerts,
} from '../../../src/application/selectors';
import { buildAlerts, OTHER_USER_NAME } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

function startWithAlerts(count = 1) {
  return startApplication({ alerts: buildAlerts(count) });
}

test('shows an action at once, marked as unsent', async () => {
  const { application, getState } = await startWithAlerts();

  application.acknowledge('a-1');

  expect(selectAlert(getState(), 'a-1')).toMatchObject({
    status: 'acknowledged',
    isUnsent: true,
  });
});

test('confirms an action only once the server has replied', async () => {
  const { application, server, getState } = await startWithAlerts();
  const releaseReply = server.deferNextReply(/acknowledge/);
  application.acknowledge('a-1');
  await advanceTime(1000);
  expect(getState().toasts).toEqual([]);

  releaseReply();
  await advanceTime();

  expect(getState().toasts).toMatchObject([{ message: 'Alert acknowledged' }]);
  expect(selectAlert(getState(), 'a-1').isUnsent).toBeUndefined();
});

test('persists an action before sending it', async () => {
  const { application, phone, server } = await startWithAlerts();
  let storedQueue;
  server.interceptRequests(/acknowledge/, getResponse => {
    storedQueue = phone.storage.getEntries()['record:pendingActions'];
    return getResponse();
  });

  application.acknowledge('a-1');
  await advanceTime();

  expect(JSON.parse(storedQueue)).toMatchObject([{ alertId: 'a-1' }]);
});

test('sends the second action on an alert only after the first', async () => {
  const { application, server } = await startWithAlerts();
  const releaseReply = server.deferNextReply(/acknowledge/);
  application.acknowledge('a-1');
  application.resolve('a-1');
  await advanceTime();
  expect(server.getRoutes()).toEqual(['POST /alerts/a-1/acknowledge']);

  releaseReply();
  await advanceTime();

  expect(server.getRoutes()).toContain('POST /alerts/a-1/resolve');
});

test('sends the actions that were queued offline in their order', async () => {
  const { application, phone, server } = await startWithAlerts();
  phone.network.setOnline(false);
  application.acknowledge('a-1');
  application.resolve('a-1');

  phone.network.setOnline(true);
  await advanceTime();

  expect(server.getRoutes().filter(route => route.startsWith('POST'))).toEqual([
    'POST /alerts/a-1/acknowledge',
    'POST /alerts/a-1/resolve',
  ]);
});

test.each(['acknowledge', 'resolve'])(
  'sends nothing for a repeated %s',
  async command => {
    const { application, server } = await startWithAlerts();

    application[command]('a-1');
    application[command]('a-1');
    await advanceTime();
    application[command]('a-1');
    await advanceTime();

    expect(server.requests).toHaveLength(1);
  },
);

test('keeps an alert with a queued resolve in the open list', async () => {
  const { application, phone, getState } = await startWithAlerts();
  phone.network.setOnline(false);

  application.resolve('a-1');

  expect(selectOpenAlerts(getState())).toMatchObject([
    { status: 'resolved', isUnsent: true },
  ]);
});

test('says that an offline action is saved for later', async () => {
  const { application, phone, getState } = await startWithAlerts();
  phone.network.setOnline(false);

  application.acknowledge('a-1');

  expect(getState().toasts).toMatchObject([
    { message: 'Saved. It will be sent when you’re online.' },
  ]);
});

describe('acknowledging several alerts', () => {
  test('sends four requests at a time', async () => {
    const { application, server, getState } = await startWithAlerts(10);
    server.interceptRequests(/acknowledge/, () => new Promise(() => {}));

    application.acknowledgeAll([...getState().alertsById.keys()]);
    await advanceTime();

    expect(server.requests).toHaveLength(4);
  });

  test('confirms the others while one reply is outstanding', async () => {
    const { application, server, getState } = await startWithAlerts(3);
    server.deferNextReply('POST /alerts/a-2/acknowledge');

    application.acknowledgeAll(['a-1', 'a-2', 'a-3']);
    await advanceTime(1000);

    expect(getState().pendingActions).toMatchObject([{ alertId: 'a-2' }]);
  });

  test('does not delay a single action', async () => {
    const { application, server, getState } = await startWithAlerts(10);
    server.interceptRequests(/acknowledge/, () => new Promise(() => {}));
    application.acknowledgeAll(
      [...getState().alertsById.keys()].filter(id => id !== 'a-1'),
    );

    application.acknowledge('a-1');
    await advanceTime();

    expect(server.getRoutes()).toContain('POST /alerts/a-1/acknowledge');
  });

  test('reports mixed results in one toast', async () => {
    const { application, server, getState } = await startWithAlerts(3);
    server.applyRemoteAction('a-3', 'resolve', { shouldNotify: false });

    application.acknowledgeAll(['a-1', 'a-2', 'a-3']);
    await advanceTime();

    const message = `2 alerts acknowledged · Already handled by ${OTHER_USER_NAME}`;
    expect(getState().toasts).toMatchObject([{ message }]);
  });
});

describe('a resolve note', () => {
  test('is sent trimmed', async () => {
    const { application, server } = await startWithAlerts();

    application.resolve('a-1', '  Restarted it.\n');
    await advanceTime();

    expect(server.requests[0].body).toEqual({ note: 'Restarted it.' });
  });

  test('is no longer a draft once delivered', async () => {
    const { application, getState } = await startWithAlerts();

    application.resolve('a-1', 'Restarted it.');
    await advanceTime();

    expect(getState().noteDrafts.size).toBe(0);
  });

  test('survives a failure and a restart', async () => {
    const { application, server, restart, getState } = await startWithAlerts();
    server.stubResponse(/resolve/, { status: 500 });
    application.resolve('a-1', 'Restarted it.');
    await advanceTime();

    await restart();

    expect(getState().noteDrafts.get('a-1')).toBe('Restarted it.');
  });

  test('is kept when someone resolved the alert while it was typed', async () => {
    const { application, server, getState } = await startWithAlerts();
    server.applyRemoteAction('a-1', 'resolve');
    await advanceTime();

    application.resolve('a-1', 'Restarted it.');

    expect(getState().noteDrafts.get('a-1')).toBe('Restarted it.');
  });

  test('is kept, and not sent, when it exceeds 500 characters', async () => {
    const { application, getState } = await startWithAlerts();

    application.resolve('a-1', 'x'.repeat(501));

    expect(getState().pendingActions).toEqual([]);
    expect(getState().noteDrafts.get('a-1')).toHaveLength(501);
  });
});

test('names who resolved an alert that the user then tries to resolve', async () => {
  const { application, server, getState } = await startWithAlerts();
  server.applyRemoteAction('a-1', 'resolve');
  await advanceTime();

  application.resolve('a-1');

  expect(getState().toasts[0].message).toMatch(/^Already handled by/);
});
