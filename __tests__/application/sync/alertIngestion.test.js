import { selectOpenAlerts } from '../../../src/application/selectors';
import {
  buildAlert,
  buildAlerts,
  buildPush,
  buildPushForAlert,
} from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

function getOpenIds(state) {
  return selectOpenAlerts(state).map(({ id }) => id);
}

test('lists open alerts by severity, then newest first', async () => {
  const getIsoTime = ageMs => new Date(Date.now() - ageMs).toISOString();
  const alerts = [
    buildAlert({ id: 'low', severity: 'low', createdAt: getIsoTime(1000) }),
    buildAlert({ id: 'old', severity: 'high', createdAt: getIsoTime(9000) }),
    buildAlert({ id: 'new', severity: 'high', createdAt: getIsoTime(2000) }),
    buildAlert({ id: 'critical', severity: 'critical' }),
  ];
  const { getState } = await startApplication({
    configure: ({ server }) =>
      server.stubResponse('GET /alerts', { status: 200, body: { alerts } }),
  });

  expect(getOpenIds(getState())).toEqual(['critical', 'new', 'old', 'low']);
});

test('keeps the identity of the alerts that a refresh did not change', async () => {
  const { application, server, getState } = await startApplication({
    alerts: buildAlerts(2),
  });
  const unchangedAlert = getState().alertsById.get('a-2');
  server.applyRemoteAction('a-1', 'acknowledge', { shouldNotify: false });

  await application.refresh();

  expect(getState().alertsById.get('a-1').status).toBe('acknowledged');
  expect(getState().alertsById.get('a-2')).toBe(unchangedAlert);
});

test('ignores a late reply with an older copy of an alert', async () => {
  const { application, server, getState } = await startApplication({
    alerts: [buildAlert()],
  });
  const releaseReply = server.deferNextReply('GET /alerts');
  application.refresh();
  await advanceTime();
  server.applyRemoteAction('a-1', 'acknowledge');
  await advanceTime();

  releaseReply();
  await advanceTime();

  expect(getState().alertsById.get('a-1').status).toBe('acknowledged');
});

test('lists a pushed alert whose fetch fails', async () => {
  const { server, getState, deliverPush } = await startApplication();
  server.failRequests(/GET/);

  await deliverPush(buildPush({ title: 'Queue depth over 50,000' }));

  expect(selectOpenAlerts(getState())).toMatchObject([
    { title: 'Queue depth over 50,000', isPartial: true },
  ]);
});

test('keeps the stored fields that a push omits or truncates', async () => {
  const alert = buildAlert({ severity: 'low' });
  const { server, getState, deliverPush } = await startApplication({
    alerts: [alert],
  });
  server.failRequests(/GET/);
  const updatedAt = new Date().toISOString();

  await deliverPush(
    buildPush({ title: 'Disk…', service: null, severity: null, updatedAt }),
  );

  const { title, description, labels, service, severity } = alert;
  expect(getState().alertsById.get('a-1')).toMatchObject({
    title,
    description,
    labels,
    service,
    severity,
  });
});

test('removes an open alert that a full list omits', async () => {
  const { application, server, getState } = await startApplication({
    alerts: buildAlerts(2),
  });
  server.applyRemoteAction('a-1', 'resolve', { shouldNotify: false });

  await application.refresh();

  expect(getOpenIds(getState())).toEqual(['a-2']);
});

test('keeps an alert that was stored after the list request began', async () => {
  const { application, server, getState } = await startApplication();
  const releaseReply = server.deferNextReply('GET /alerts');
  application.refresh();
  await advanceTime();
  server.alertStore.addAlert(buildAlert());
  await advanceTime();

  releaseReply();
  await advanceTime();

  expect(getOpenIds(getState())).toEqual(['a-1']);
});

test('does not re-add an alert that was removed after its request began', async () => {
  const { application, server, getState } = await startApplication({
    alerts: [buildAlert()],
  });
  const releaseReply = server.deferNextReply('GET /alerts/a-1');
  application.fetchAlert('a-1');
  await advanceTime();
  server.applyRemoteAction('a-1', 'resolve', { shouldNotify: false });
  await application.refresh();

  releaseReply();
  await advanceTime();

  expect(getOpenIds(getState())).toEqual([]);
});

test('keeps an alert that was stored after a 404 was sent', async () => {
  const { application, server, getState } = await startApplication();
  const releaseReply = server.deferNextReply('GET /alerts/a-1');
  application.fetchAlert('a-1');
  await advanceTime();
  server.alertStore.addAlert(buildAlert());
  await advanceTime();

  releaseReply();
  await advanceTime();

  expect(getOpenIds(getState())).toEqual(['a-1']);
});

test('ignores a list that arrives after a later one', async () => {
  const { application, server, getState } = await startApplication();
  server.setSocketAvailable(false);
  server.alertStore.addAlert(buildAlert());
  const releaseReply = server.deferNextReply('GET /alerts');
  application.refresh();
  await advanceTime();
  server.applyRemoteAction('a-1', 'resolve');
  await application.refresh();

  releaseReply();
  await advanceTime();

  expect(getOpenIds(getState())).toEqual([]);
});

describe('a list that is cut at the limit', () => {
  const cutList = {
    status: 200,
    body: { alerts: [buildAlert({ id: 'listed' })], totalCount: 8 },
  };

  test('reports how many alerts it omits', async () => {
    const { application, server, getState } = await startApplication();
    server.stubResponse('GET /alerts', cutList);

    await application.refresh();

    expect(getState().omittedAlertCount).toBe(7);
  });

  test('keeps an omitted alert only if it has a notification', async () => {
    const alerts = buildAlerts(2);
    const { application, server, getState, deliverPush } =
      await startApplication({ alerts });
    await deliverPush(buildPushForAlert(alerts[0]));
    server.stubResponse('GET /alerts', cutList);

    await application.refresh();

    expect(getOpenIds(getState()).sort()).toEqual(['a-1', 'listed']);
  });
});

describe('a list with malformed alerts', () => {
  async function refreshWithMalformedAlerts(storedAlerts) {
    const context = await startApplication({ alerts: storedAlerts });
    const malformedAlerts = [
      null,
      { id: 'a-2', status: 'escalated' },
      { status: 'triggered' },
    ];
    context.server.stubResponse('GET /alerts', {
      status: 200,
      body: { alerts: [...malformedAlerts, buildAlert()], totalCount: 4 },
    });
    await context.application.refresh();
    return context.getState();
  }

  test('still shows the others', async () => {
    expect(getOpenIds(await refreshWithMalformedAlerts([]))).toEqual(['a-1']);
  });

  test('counts them', async () => {
    expect((await refreshWithMalformedAlerts([])).malformedAlertCount).toBe(3);
  });

  test('keeps the stored copy of one that it names', async () => {
    const state = await refreshWithMalformedAlerts(buildAlerts(2));

    expect(getOpenIds(state)).toContain('a-2');
  });
});

test('ignores a late reply with an older timeline', async () => {
  const { application, server, getState } = await startApplication({
    alerts: [buildAlert()],
  });
  const releaseReply = server.deferNextReply('GET /alerts/a-1');
  application.watchAlertDetail('a-1');
  await advanceTime();
  server.applyRemoteAction('a-1', 'acknowledge');
  await advanceTime();

  releaseReply();
  await advanceTime();

  expect(getState().timelines.get('a-1').at(-1).type).toBe('acknowledged');
});

test.each([
  ['a login page', { body: '<html>Sign in</html>', isHtml: true }],
  ['JSON of another shape', { body: { items: [] } }],
  ['an empty body', { body: '' }],
])('keeps the cache when the list reply is %s', async (_, response) => {
  const { application, server, getState } = await startApplication({
    alerts: [buildAlert()],
  });
  server.stubResponse('GET /alerts', { status: 200, ...response });

  await application.refresh();

  expect(getOpenIds(getState())).toEqual(['a-1']);
  expect(getState().hasSyncError).toBe(true);
});
