import fc from 'fast-check';
import { stopApplications } from '../../support/startApplication';
import {
  expectAppliedOnceOrReported,
  expectConvergence,
  expectWipe,
} from './invariants';
import { ALERT_IDS, startSimulation } from './simulation';

jest.useFakeTimers();

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 300);
const SEED = Number(process.env.SEQUENCE_SEED ?? 1);
const TIMEOUT_MS = SEQUENCE_COUNT * 2000;

const WEIGHT_BY_STEP = {
  acknowledge: 8,
  acknowledgeAll: 2,
  resolve: 5,
  openDetail: 3,
  refresh: 6,
  remoteAction: 6,
  push: 5,
  delayPush: 4,
  releasePush: 4,
  releaseMessage: 10,
  setTransport: 12,
  setOnline: 5,
  setForeground: 5,
  setSocketAvailable: 3,
  advanceTime: 8,
  restart: 4,
  revoke: 1,
};

// Every step carries all parameters, and uses those that it needs.
const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHT_BY_STEP).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  alertId: fc.constantFrom(...ALERT_IDS),
  isEnabled: fc.boolean(),
  index: fc.nat(5),
  durationMs: fc.constantFrom(100, 2000, 5000, 30_000, 400_000),
  mode: fc.constantFrom(
    'reliable',
    'requestDelayed',
    'replyDelayed',
    'requestLost',
    'replyLost',
    'unavailable',
    'rejecting',
  ),
});

async function runSequence(steps) {
  const simulation = await startSimulation();
  for (const step of steps) {
    await simulation.runStep(step);
  }
  await simulation.recover();
  return simulation;
}

test(
  'stays consistent with the server through random interleavings',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 5, maxLength: 50, size: 'max' }),
      async steps => {
        const simulation = await runSequence(steps);

        if (simulation.server.getDevice()) {
          expectConvergence(simulation);
        } else {
          await expectWipe(simulation);
        }
        expectAppliedOnceOrReported(simulation);
        expect(simulation.recorder.getReappearedIds()).toEqual([]);
      },
    );

    await fc.assert(property.afterEach(stopApplications), {
      numRuns: SEQUENCE_COUNT,
      seed: SEED,
    });
  },
  TIMEOUT_MS,
);
