import { startPairedServer } from './support/apiClient';

function startIosServer() {
  return startPairedServer({ platform: 'ios' });
}

function getSounds(pushes) {
  return pushes.map(push => push.apnsRequest.body.aps.sound);
}

afterEach(() => jest.restoreAllMocks());

test('holds all that iOS needs to ring without JavaScript', async () => {
  const { server, pushes } = await startIosServer();
  const fields = {
    id: 'cpu',
    title: 'CPU saturated',
    service: 'search',
    severity: 'critical',
  };

  await server.controls.triggerAlerts({ ring: true, fields });

  expect(pushes[0].apnsRequest).toEqual({
    headers: {
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-collapse-id': 'cpu',
    },
    body: {
      aps: {
        alert: { title: 'CPU saturated', body: 'Critical · search' },
        category: 'alert',
        'thread-id': 'alerts',
        sound: 'ringtone.wav',
        'interruption-level': 'time-sensitive',
        'content-available': 1,
      },
      ...pushes[0].payload,
    },
  });
});

describe('a burst of five', () => {
  test('forms one thread', async () => {
    const { server, pushes } = await startIosServer();

    await server.controls.triggerAlerts({ count: 5 });

    expect(pushes.map(push => push.apnsRequest.body.aps['thread-id'])).toEqual(
      Array(5).fill('alerts'),
    );
  });

  test('keeps one notification for each alert', async () => {
    const { server, pushes } = await startIosServer();

    const { alerts } = await server.controls.triggerAlerts({ count: 5 });

    expect(
      pushes.map(push => push.apnsRequest.headers['apns-collapse-id']),
    ).toEqual(alerts.map(alert => alert.id));
  });

  test('names the ringtone in every ringing push', async () => {
    const { server, pushes } = await startIosServer();

    await server.controls.triggerAlerts({ count: 5, ring: true });

    expect(getSounds(pushes)).toEqual(Array(5).fill('ringtone.wav'));
  });

  test('does not interrupt the ringtone with the default sound', async () => {
    const { server, pushes } = await startIosServer();

    await server.controls.triggerAlerts({ ring: true });
    await server.controls.triggerAlerts({ count: 4 });

    expect(getSounds(pushes)).toStrictEqual([
      'ringtone.wav',
      ...Array(4).fill(undefined),
    ]);
  });
});

test('returns to the default sound 30 s after a ringing push', async () => {
  const { server, pushes } = await startIosServer();
  await server.controls.triggerAlerts({ ring: true });
  const laterTime = Date.now() + 30000;
  jest.spyOn(Date, 'now').mockReturnValue(laterTime);

  await server.controls.triggerAlerts();

  expect(getSounds(pushes)).toEqual(['ringtone.wav', 'default']);
});

test('uses the default sound when the ringtone is turned off', async () => {
  const { server, api, pushes } = await startIosServer();
  await api.put('/device', {
    pushToken: 'push-token',
    platform: 'ios',
    permission: 'granted',
    ringEnabled: false,
  });

  await server.controls.triggerAlerts({ ring: true });

  expect(getSounds(pushes)).toEqual(['default']);
});

test('is not sent for a status change', async () => {
  const { server, pushes } = await startIosServer();

  await server.controls.applyRemoteAction({ action: 'resolve' });

  expect(pushes).toEqual([]);
});

test.each([
  ['ASCII', 'x'],
  ['emoji', '🔥'],
  ['escaped', '\u0001'],
])('stays under 3,000 bytes with very long %s text', async (_, character) => {
  const { server, pushes } = await startIosServer();
  const text = character.repeat(5000);

  await server.controls.triggerAlerts({
    ring: true,
    fields: { title: text, service: text },
  });

  expect(
    Buffer.byteLength(JSON.stringify(pushes[0].apnsRequest.body)),
  ).toBeLessThan(3000);
});
