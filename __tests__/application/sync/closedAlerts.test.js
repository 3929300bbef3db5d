import { selectClosedAlerts } from '../../../src/application/selectors';
import { buildAlert, buildAlerts } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

const HOUR_MS = 3_600_000;

function buildClosedAlerts(count) {
  return buildAlerts(count, index => ({
    status: 'resolved',
    resolvedAt: new Date(Date.now() - (index + 0.5) * HOUR_MS).toISOString(),
  }));
}

async function startWithFirstPage(alerts) {
  const context = await startApplication({ alerts });
  await context.application.refreshClosedAlerts();
  const getClosedIds = () =>
    selectClosedAlerts(context.getState()).map(({ id }) => id);
  return { ...context, getClosedIds };
}

async function resolveNewAlert(server, id) {
  server.alertStore.addAlert(buildAlert({ id }));
  server.applyRemoteAction(id, 'resolve');
  await advanceTime(6000);
}

test('loads 50 alerts a page', async () => {
  const { application, getClosedIds } = await startWithFirstPage(
    buildClosedAlerts(130),
  );
  expect(getClosedIds()).toHaveLength(50);

  await application.loadMoreClosedAlerts();

  expect(getClosedIds()).toHaveLength(100);
});

test('ends at alerts resolved seven days ago', async () => {
  const { application, getState, getClosedIds } = await startWithFirstPage(
    buildClosedAlerts(200),
  );

  while (getState().closedList.hasMore) {
    await application.loadMoreClosedAlerts();
  }

  expect(getClosedIds()).toHaveLength(7 * 24);
});

test('neither repeats nor skips a row while alerts keep resolving', async () => {
  const alerts = buildClosedAlerts(130);
  const { application, server, getClosedIds } =
    await startWithFirstPage(alerts);

  await resolveNewAlert(server, 'new-1');
  await application.loadMoreClosedAlerts();
  await resolveNewAlert(server, 'new-2');
  await application.loadMoreClosedAlerts();

  const expectedIds = ['new-2', 'new-1', ...alerts.map(({ id }) => id)];
  expect(getClosedIds()).toEqual(expectedIds);
});

test('keeps the loaded pages through a refresh', async () => {
  const { application, getClosedIds } = await startWithFirstPage(
    buildClosedAlerts(130),
  );
  await application.loadMoreClosedAlerts();

  await application.refreshClosedAlerts();

  expect(getClosedIds()).toHaveLength(100);
});

test('hides older pages when more than a page has resolved unseen', async () => {
  const { application, server, getClosedIds } = await startWithFirstPage(
    buildClosedAlerts(10),
  );
  server.setSocketAvailable(false);
  for (let index = 0; index < 60; index += 1) {
    await resolveNewAlert(server, `new-${index}`);
  }

  await application.refreshClosedAlerts();

  expect(getClosedIds().at(-1)).toBe('new-10');
});

test('keeps the loaded rows when a page fails', async () => {
  const { application, server, getState, getClosedIds } =
    await startWithFirstPage(buildClosedAlerts(130));
  server.failRequests('GET /alerts');

  await application.loadMoreClosedAlerts();

  expect(getState().closedList.status).toBe('pageFailed');
  expect(getClosedIds()).toHaveLength(50);
});

test('requests a page once while it is loading', async () => {
  const { application, server } = await startWithFirstPage(
    buildClosedAlerts(130),
  );
  server.clearRequests();

  application.loadMoreClosedAlerts();
  application.loadMoreClosedAlerts();
  await advanceTime();

  expect(server.requests).toHaveLength(1);
});

test('serves the loaded alerts offline after a restart', async () => {
  const { phone, restart, getClosedIds } = await startWithFirstPage(
    buildClosedAlerts(130),
  );
  phone.network.setOnline(false);
  await advanceTime();

  await restart();

  expect(getClosedIds()).toHaveLength(50);
});

test('drops cached alerts once they are seven days old', async () => {
  const { phone, restart, getClosedIds } = await startWithFirstPage(
    buildClosedAlerts(3),
  );
  phone.network.setOnline(false);
  await advanceTime((7 * 24 - 1) * HOUR_MS);

  await restart();

  expect(getClosedIds()).toEqual(['a-1']);
});

test('keeps the latest 500 closed alerts through a restart', async () => {
  const alerts = buildAlerts(520, () => ({ status: 'resolved' }));
  const { application, restart, getState, getClosedIds } =
    await startWithFirstPage(alerts);
  while (getState().closedList.hasMore) {
    await application.loadMoreClosedAlerts();
  }
  await advanceTime();

  await restart();

  expect(getClosedIds()).toHaveLength(500);
});
