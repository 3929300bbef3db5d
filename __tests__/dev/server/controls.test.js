import { startDevServer } from '../../support/startDevServer';
import { pairDevice, startPairedServer } from './support/apiClient';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

describe('pushes', () => {
  test('repeats the last push with the same pushId', async () => {
    const { server, pushes } = await startPairedServer();
    await server.controls.triggerAlerts();

    await server.controls.repeatLastPush();

    expect(pushes).toEqual([pushes[0], pushes[0]]);
  });

  test('dates a late push before the acknowledgement', async () => {
    const { server, pushes } = await startPairedServer();
    const { alert } = await server.controls.applyRemoteAction({
      action: 'acknowledge',
    });

    await server.controls.sendLatePush();

    const { payload } = pushes.at(-1);
    expect(payload).toMatchObject({
      alertId: alert.id,
      status: 'triggered',
      ring: true,
    });
    expect(Date.parse(payload.updatedAt)).toBeLessThan(
      Date.parse(alert.updatedAt),
    );
  });

  test('reports an action to the other Android devices only', async () => {
    const { server, api, pushes } = await startPairedServer();
    const otherDevice = await pairDevice(server);

    await api.post('/alerts/disk/acknowledge');

    expect(pushes).toEqual([]);
    expect(otherDevice.pushes).toMatchObject([
      { payload: { type: 'update', status: 'acknowledged' } },
    ]);
  });

  test('sends nothing to a device without a push token', async () => {
    const { server, pushes } = await startPairedServer({ pushToken: null });

    await server.controls.triggerAlerts();

    expect(pushes).toEqual([]);
  });

  test('records why a Web Push request failed', async () => {
    const { server } = await startPairedServer({ pushToken: '{}' });

    await server.controls.triggerAlerts();

    expect(server.controls.getState().devices[0].pushError).toContain(
      'endpoint',
    );
  });
});

describe('switches', () => {
  test('dropPushes withholds pushes', async () => {
    const { server, pushes } = await startPairedServer();
    server.controls.setSwitches({ dropPushes: true });

    await server.controls.triggerAlerts();

    expect(pushes).toEqual([]);
  });

  test('failure affects the matching paths only', async () => {
    const { server, api } = await startPairedServer();

    server.controls.setSwitches({
      failure: { status: 503, pathPattern: 'status=resolved' },
    });

    expect((await api.get('/alerts?status=resolved')).status).toBe(503);
    expect((await api.get('/alerts?status=open')).status).toBe(200);
  });

  test('delayMs delays the reply', async () => {
    const { server, api } = await startPairedServer();

    server.controls.setSwitches({ delayMs: 3600000 });

    await expect(api.get('/version', { timeout: 200 })).rejects.toThrow(
      'timeout',
    );
  });

  test('an unknown name is refused', async () => {
    const { controls } = await startDevServer();

    expect(() => controls.setSwitches({ delay: 1 })).toThrow(
      'There is no switch named delay.',
    );
  });
});

describe('samples', () => {
  test('include 10 open alerts', async () => {
    const { alertStore } = await startDevServer();

    expect(alertStore.listOpenAlerts().totalCount).toBe(10);
  });

  test('include 130 alerts resolved within 7 days', async () => {
    const { alertStore } = await startDevServer();
    const since = new Date(Date.now() - WEEK_MS).toISOString();

    expect(
      alertStore.listResolvedAlerts({ since, limit: 200 }).alerts,
    ).toHaveLength(130);
  });

  test('are replaced by the `alerts` option after a reset too', async () => {
    const { server } = await startPairedServer();
    await server.controls.triggerAlerts();

    server.controls.resetAlerts();

    expect(server.alertStore.listOpenAlerts().alerts).toMatchObject([
      { id: 'disk' },
    ]);
  });
});
