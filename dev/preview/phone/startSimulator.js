import { createDevControls } from './createDevControls';
import { createSimulator } from './createSimulator';
import { openBackingStore } from './openBackingStore';
import { relayPushes } from './relayPushes';

const INSTALLATION_KEY = 'preview:installation';

export async function startSimulator({ platform, shouldPair }) {
  const config = await (await fetch('/config.json')).json();
  const backingStore = await openBackingStore();

  // The dev server keeps devices in memory, so a pairing ends with its process.
  const installationId = `${config.runId}:${platform}`;
  if (backingStore.get(INSTALLATION_KEY) !== installationId) {
    await backingStore.clear();
    backingStore.set(INSTALLATION_KEY, installationId);
  }

  const simulator = createSimulator({ config, platform, backingStore });
  const controls = createDevControls(simulator);
  const { switches } = await controls.callServer('getState');
  simulator.store.setState({ serverSwitches: switches });
  await relayPushes(simulator);

  await simulator.launchApp();
  if (shouldPair && !controls.getPanelState().isPaired) {
    await controls.pairDevice();
  }
  return { simulator, controls };
}
