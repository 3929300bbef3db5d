import { createAlertStore } from '../../../dev/server/alertStore.mjs';

function createFilledStore(alerts) {
  const store = createAlertStore();
  alerts.forEach(fields => store.addAlert(fields));
  return store;
}

function buildResolvedAlert(id, day) {
  return { id, status: 'resolved', resolvedAt: `2020-01-0${day}T00:00:00Z` };
}

function getIds({ alerts }) {
  return alerts.map(alert => alert.id);
}

describe('open list', () => {
  test('is ordered by severity, then newest first', () => {
    const store = createFilledStore([
      { id: 'low', severity: 'low', createdAt: '2020-01-03T00:00:00Z' },
      { id: 'older', severity: 'critical', createdAt: '2020-01-01T00:00:00Z' },
      { id: 'newer', severity: 'critical', createdAt: '2020-01-02T00:00:00Z' },
    ]);

    expect(getIds(store.listOpenAlerts())).toEqual(['newer', 'older', 'low']);
  });

  test('stops at 5,000 alerts and counts the rest', () => {
    const store = createFilledStore(Array(5002).fill({}));

    const { alerts, totalCount } = store.listOpenAlerts();

    expect(alerts).toHaveLength(5000);
    expect(totalCount).toBe(5002);
  });
});

describe('resolved list', () => {
  test('excludes alerts resolved before `since`', () => {
    const store = createFilledStore([
      buildResolvedAlert('old', 1),
      buildResolvedAlert('new', 3),
    ]);

    const page = store.listResolvedAlerts({ since: '2020-01-02T00:00:00Z' });

    expect(getIds(page)).toEqual(['new']);
  });

  test('pages through alerts that share a `resolvedAt`', () => {
    const store = createFilledStore(
      ['a', 'b', 'c'].map(id => buildResolvedAlert(id, 1)),
    );

    const firstPage = store.listResolvedAlerts({ limit: 2 });
    const lastPage = store.listResolvedAlerts({
      limit: 2,
      cursor: firstPage.nextCursor,
    });

    expect([...getIds(firstPage), ...getIds(lastPage)]).toEqual([
      'a',
      'b',
      'c',
    ]);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('repeats no alert when another resolves between two pages', () => {
    const store = createFilledStore([
      buildResolvedAlert('a', 2),
      buildResolvedAlert('b', 1),
    ]);
    const { nextCursor } = store.listResolvedAlerts({ limit: 1 });

    store.addAlert(buildResolvedAlert('latest', 3));

    expect(getIds(store.listResolvedAlerts({ cursor: nextCursor }))).toEqual([
      'b',
    ]);
  });
});

describe('actions', () => {
  const acknowledgement = {
    alertId: 'a',
    action: 'acknowledge',
    actor: 'First user',
  };
  const resolution = { alertId: 'a', action: 'resolve', actor: 'Second user' };

  test('advance `updatedAt` even when the clock does not', () => {
    const store = createFilledStore([
      { id: 'a', updatedAt: '2999-01-01T00:00:00.000Z' },
    ]);

    const { body } = store.applyAction(acknowledgement);

    expect(body.alert.updatedAt).toBe('2999-01-01T00:00:00.001Z');
  });

  test('put the note on the resolved event', () => {
    const store = createFilledStore([{ id: 'a' }]);

    const { body } = store.applyAction({ ...resolution, note: 'Rolled back' });

    expect(body.events.at(-1)).toMatchObject({
      type: 'resolved',
      actor: 'Second user',
      note: 'Rolled back',
    });
  });

  test('name the last actor in a conflict', () => {
    const store = createFilledStore([{ id: 'a' }]);
    store.applyAction(acknowledgement);
    store.applyAction(resolution);

    expect(store.applyAction(acknowledgement)).toEqual({
      status: 409,
      body: { error: 'conflict', actor: 'Second user' },
    });
  });

  test('answer a repeated idempotency key with the current state', () => {
    const store = createFilledStore([{ id: 'a' }]);
    const request = { ...acknowledgement, idempotencyKey: 'key' };
    store.applyAction(request);
    const { body: currentDetail } = store.applyAction(resolution);

    expect(store.applyAction(request)).toEqual({
      status: 200,
      body: currentDetail,
    });
  });

  test('answer the retry of a refused action with the same conflict', () => {
    const store = createFilledStore([{ id: 'a', status: 'resolved' }]);
    const request = { ...acknowledgement, idempotencyKey: 'key' };
    store.applyAction(request);

    expect(store.applyAction(request).status).toBe(409);
  });
});
