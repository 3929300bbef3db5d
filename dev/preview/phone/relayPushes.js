/**
 * Stands in for the push service: delivers the dev server's pushes for this
 * device, and holds them while the phone is offline. Resolves once connected.
 */
export function relayPushes({ config, phone, store, readDeviceId }) {
  const queuedPayloads = [];

  function flushQueue() {
    if (!store.getState().faults.offline) {
      queuedPayloads
        .splice(0)
        .forEach(payload => phone.pushService.deliver(payload));
    }
  }
  store.subscribe(flushQueue);

  const eventSource = new EventSource(`${config.httpUrl}/dev/pushes`);
  eventSource.addEventListener('message', async event => {
    const { deviceId, payload, apnsRequest } = JSON.parse(event.data);
    if (deviceId === (await readDeviceId())) {
      queuedPayloads.push(apnsRequest?.body ?? payload);
      flushQueue();
    }
  });
  return new Promise(resolve => eventSource.addEventListener('open', resolve));
}
