import { selectAlert } from '../../../src/application/selectors';
import { buildAlert } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

const ACKNOWLEDGE_ROUTE = 'POST /alerts/a-1/acknowledge';
const FAILURE_TITLE = 'Couldn’t acknowledge “Disk 86% full on logs-3”';
const TEN_MINUTES_MS = 600_000;

async function startWithAlert() {
  const context = await startApplication({ alerts: [buildAlert()] });
  const { phone, server } = context;
  return {
    ...context,
    getServerStatus: () => server.alertStore.getDetail('a-1').alert.status,
    getNotificationTitles: () =>
      phone.notifications.getDisplayed().map(({ title }) => title),
  };
}

/** The acknowledgement has failed once, and the server has recovered. */
async function startInBackoff() {
  const context = await startWithAlert();
  const restoreServer = context.server.failRequests(ACKNOWLEDGE_ROUTE);
  context.application.acknowledge('a-1');
  await advanceTime();
  restoreServer();
  return context;
}

test.each([408, 429, 502, 503, 504])('keeps an action on %i', async status => {
  const { application, server, getState } = await startWithAlert();
  server.stubResponse(ACKNOWLEDGE_ROUTE, { status });

  application.acknowledge('a-1');
  await advanceTime();

  expect(getState().pendingActions).toMatchObject([{ attempts: 1 }]);
});

test.each([
  { status: 400 },
  { status: 403 },
  { status: 404, body: { error: 'not_found' } },
  { status: 500 },
  { status: 200, body: '<html>Sign in</html>', isHtml: true },
])('rolls an action back with a message on %j', async response => {
  const { application, server, getState } = await startWithAlert();
  server.stubResponse(ACKNOWLEDGE_ROUTE, response);

  application.acknowledge('a-1');
  await advanceTime();

  expect(selectAlert(getState(), 'a-1').status).toBe('triggered');
  expect(getState().toasts[0].message).toContain(FAILURE_TITLE);
});

test('retries after 2, 4, 8 ... up to 60 s, for ten attempts', async () => {
  const { application, server } = await startWithAlert();
  const attemptTimes = [];
  server.interceptRequests(ACKNOWLEDGE_ROUTE, () => {
    attemptTimes.push(Date.now());
    return { status: 503 };
  });

  application.acknowledge('a-1');
  await advanceTime(TEN_MINUTES_MS);

  const delaysInSeconds = attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 60, 60, 60, 60]);
});

test('reports a dropped action by toast and by notification', async () => {
  const { application, server, getState, getNotificationTitles } =
    await startWithAlert();
  server.failRequests(ACKNOWLEDGE_ROUTE);

  application.acknowledge('a-1');
  await advanceTime(TEN_MINUTES_MS);

  expect(getState().toasts.at(-1).message).toContain(FAILURE_TITLE);
  expect(getNotificationTitles()).toEqual([FAILURE_TITLE]);
});

test('keeps the report of a failure through a restart', async () => {
  const { application, server, restart, getState } = await startWithAlert();
  server.stubResponse(ACKNOWLEDGE_ROUTE, { status: 500 });
  application.acknowledge('a-1');
  await advanceTime();

  await restart();

  expect(getState().failedActions).toMatchObject([{ alertId: 'a-1' }]);
});

test('counts no attempt while the phone has no network', async () => {
  const { phone, getState } = await startInBackoff();

  phone.network.setOnline(false);
  await advanceTime(TEN_MINUTES_MS);

  expect(getState().pendingActions).toMatchObject([{ attempts: 1 }]);
});

describe('an action in backoff is sent at once', () => {
  test('at launch', async () => {
    const { restart, getServerStatus } = await startInBackoff();

    await restart();

    expect(getServerStatus()).toBe('acknowledged');
  });

  test('on foreground', async () => {
    const { phone, getServerStatus } = await startInBackoff();
    phone.appState.setForeground(false);

    phone.appState.setForeground(true);
    await advanceTime();

    expect(getServerStatus()).toBe('acknowledged');
  });

  test('on reconnect', async () => {
    const { phone, getServerStatus } = await startInBackoff();
    phone.network.setOnline(false);

    phone.network.setOnline(true);
    await advanceTime();

    expect(getServerStatus()).toBe('acknowledged');
  });
});

describe('in the background', () => {
  test('an unsent action is reported by notification', async () => {
    const { phone, getNotificationTitles } = await startInBackoff();

    phone.appState.setForeground(false);
    await advanceTime();

    expect(getNotificationTitles()).toEqual(['Not sent yet']);
  });

  test('that notification is removed on delivery', async () => {
    const { phone, getNotificationTitles } = await startInBackoff();
    phone.appState.setForeground(false);

    await advanceTime(2000);

    expect(getNotificationTitles()).toEqual([]);
  });

  test('a failed action is reported by notification', async () => {
    const { phone, server, getNotificationTitles } = await startInBackoff();
    phone.appState.setForeground(false);

    server.stubResponse(ACKNOWLEDGE_ROUTE, { status: 500 });
    await advanceTime(2000);

    expect(getNotificationTitles()).toEqual([FAILURE_TITLE]);
  });

  test('the system job sends an action whose timer is suspended', async () => {
    const { phone, getServerStatus } = await startInBackoff();
    phone.appState.setForeground(false);

    await phone.backgroundTasks.run();

    expect(getServerStatus()).toBe('acknowledged');
  });

  test('the system job is scheduled again after a failure', async () => {
    const { phone, server } = await startInBackoff();
    phone.appState.setForeground(false);
    server.failRequests(ACKNOWLEDGE_ROUTE);

    await phone.backgroundTasks.run();

    expect(phone.backgroundTasks.isScheduled()).toBe(true);
  });
});

test('cancels the system job once the queue is empty', async () => {
  const { phone } = await startInBackoff();

  await advanceTime(2000);

  expect(phone.backgroundTasks.isScheduled()).toBe(false);
});

test('keeps an action through a certificate error', async () => {
  const { application, server, getState } = await startWithAlert();
  server.failRequests(ACKNOWLEDGE_ROUTE, 'certificate');

  application.acknowledge('a-1');
  await advanceTime();

  expect(getState().pendingActions).toHaveLength(1);
});

test('counts no attempt when the network drops during the request', async () => {
  const { application, phone, server, getState } = await startWithAlert();
  server.interceptRequests(ACKNOWLEDGE_ROUTE, () => {
    phone.network.setOnline(false);
    return { status: 504 };
  });

  application.acknowledge('a-1');
  await advanceTime();

  expect(getState().pendingActions).toMatchObject([{ attempts: 0 }]);
});

test('sends the action’s id as Idempotency-Key on every attempt', async () => {
  const { server, getState } = await startInBackoff();
  const [{ id }] = getState().pendingActions;

  await advanceTime(2000);

  const keys = server.requests.map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([id, id]);
});

test('notifies of an undismissed failure when the app is left', async () => {
  const { application, phone, server, getNotificationTitles } =
    await startWithAlert();
  server.stubResponse(ACKNOWLEDGE_ROUTE, { status: 500 });
  application.acknowledge('a-1');
  await advanceTime();

  phone.appState.setForeground(false);
  await advanceTime();

  expect(getNotificationTitles()).toEqual([FAILURE_TITLE]);
});

test('names the alert of an action that fails at launch', async () => {
  const { phone, server, restart, getNotificationTitles } =
    await startInBackoff();
  phone.appState.setForeground(false);
  server.stubResponse(ACKNOWLEDGE_ROUTE, { status: 500 });

  await restart();
  await advanceTime(1000);

  expect(getNotificationTitles()).toEqual([FAILURE_TITLE]);
});
