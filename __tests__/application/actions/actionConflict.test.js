import { selectAlert } from '../../../src/application/selectors';
import { buildAlert, OTHER_USER_NAME, USER_NAME } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

/** The app still shows the alert as triggered. */
async function startAfterUnseenAction(action, actor = OTHER_USER_NAME) {
  const context = await startApplication({ alerts: [buildAlert()] });
  const options = { actor, shouldNotify: false };
  context.server.applyRemoteAction('a-1', action, options);
  return context;
}

test('names the user who handled the alert first', async () => {
  const { application, getState } = await startAfterUnseenAction('resolve');

  application.acknowledge('a-1');
  await advanceTime();

  expect(getState().toasts).toMatchObject([
    { message: `Already handled by ${OTHER_USER_NAME}` },
  ]);
});

test('moves to the server status without reverting to triggered', async () => {
  const { application } = await startAfterUnseenAction('resolve');
  const statuses = new Set();
  application.store.subscribe(state =>
    statuses.add(selectAlert(state, 'a-1').status),
  );

  application.acknowledge('a-1');
  await advanceTime();

  expect([...statuses]).toEqual(['acknowledged', 'resolved']);
});

test.each([500, 503])(
  'keeps the action while the refetch gets %i',
  async status => {
    const { application, server, getState } =
      await startAfterUnseenAction('resolve');
    server.stubResponse('GET /alerts/a-1', { status });

    application.acknowledge('a-1');
    await advanceTime();

    expect(selectAlert(getState(), 'a-1').isUnsent).toBe(true);
  },
);

test('still sends a queued resolve, with its note', async () => {
  const { application, server } = await startAfterUnseenAction('acknowledge');

  application.acknowledge('a-1');
  application.resolve('a-1', 'Restarted it.');
  await advanceTime();

  expect(server.alertStore.getDetail('a-1').events.at(-1)).toMatchObject({
    type: 'resolved',
    note: 'Restarted it.',
  });
});

test('confirms an action whose first reply was lost', async () => {
  const { application, server, getState } = await startApplication({
    alerts: [buildAlert()],
  });
  const restoreServer = server.interceptRequests(/acknowledge/, getResponse => {
    getResponse();
    return { status: 504 };
  });
  application.acknowledge('a-1');
  await advanceTime();

  restoreServer();
  await advanceTime(2000);

  expect(getState().toasts).toMatchObject([{ message: 'Alert acknowledged' }]);
});

test('never reports the user as having handled the alert first', async () => {
  const { application, getState } = await startAfterUnseenAction(
    'acknowledge',
    USER_NAME,
  );

  application.acknowledge('a-1');
  await advanceTime();

  expect(getState().toasts).toMatchObject([{ message: 'Alert acknowledged' }]);
});

test('reports a note that missed an alert the user resolved elsewhere', async () => {
  const { application, getState } = await startAfterUnseenAction(
    'resolve',
    USER_NAME,
  );

  application.resolve('a-1', 'Restarted it.');
  await advanceTime();

  expect(getState().toasts[0].message).toMatch(/^Your note wasn’t added/);
});

test('reports a conflict in the background by notification', async () => {
  const { application, phone } = await startAfterUnseenAction('resolve');
  phone.appState.setForeground(false);

  application.acknowledge('a-1');
  await advanceTime(1000);

  expect(phone.notifications.getDisplayed()).toMatchObject([
    { body: `Already handled by ${OTHER_USER_NAME}` },
  ]);
});

test('reports a 409 as a failure when nobody has handled the alert', async () => {
  const { application, server, getState } = await startAfterUnseenAction(
    'acknowledge',
    USER_NAME,
  );
  server.stubResponse(/resolve/, { status: 409, body: { error: 'conflict' } });

  application.resolve('a-1');
  await advanceTime();

  expect(getState().failedActions).toMatchObject([{ reason: 'refused' }]);
});
