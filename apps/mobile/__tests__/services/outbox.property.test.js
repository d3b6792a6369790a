import { API_VERSION_HEADER } from '@pipit/domain/common';
import * as fc from 'fast-check';
import { COURSE, ROUND_SETUP } from '../support/fixtures.js';
import { createTestDevice } from '../support/testDevice.js';
import { openTestSession, restartSession, saveStrokes } from '../support/testSession.js';

function throwTimeout() {
  throw new Error('timeout exceeded');
}

/** What the network can do with one request. A later step runs the `delayedDeliveries`. */
const NETWORK_OUTCOMES = {
  success: (deliverRequest) => deliverRequest(),
  lostRequest: throwTimeout,
  lostResponse: (deliverRequest) => deliverRequest().then(throwTimeout),
  duplicate: (deliverRequest) => deliverRequest().then(deliverRequest),
  delayedRequest(deliverRequest, delayedDeliveries) {
    delayedDeliveries.push(deliverRequest);
    throwTimeout();
  },
  async delayedResponse(deliverRequest, delayedDeliveries) {
    const response = await deliverRequest();
    await new Promise((resolve) => {
      delayedDeliveries.push(resolve);
    });
    return response;
  },
  captivePortal: () => ({ status: 200, headers: {}, data: '<html>Wi-Fi</html>' }),
  unauthorized: () => ({
    status: 401,
    headers: { [API_VERSION_HEADER]: '1' },
    data: { error: { code: 'UNAUTHENTICATED' } },
  }),
};

const editArbitrary = fc.record({
  holeNumber: fc.integer({ min: 1, max: 3 }),
  strokes: fc.integer({ min: 1, max: 15 }),
  clockChangeMs: fc.integer({ min: -5000, max: 5000 }),
});
const stepsArbitrary = fc.array(
  fc.oneof(editArbitrary, fc.constantFrom('restart', 'wait', 'deliverDelayed')),
  { maxLength: 40, size: 'max' },
);
const outcomesArbitrary = fc.array(fc.constantFrom(...Object.keys(NETWORK_OUTCOMES)), {
  maxLength: 40,
  size: 'max',
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs `steps` over a network with `outcomes`, lets it recover, and returns the server's scores. */
async function runScenario(steps, outcomes) {
  const device = createTestDevice();
  const remainingOutcomes = [...outcomes];
  const delayedDeliveries = [];
  const runDelayedDeliveries = () =>
    Promise.all(delayedDeliveries.splice(0).map((runDelivery) => runDelivery()));
  device.api.transport = (deliverRequest, { line }) => {
    const outcome = (line.startsWith('PUT') && remainingOutcomes.shift()) || 'success';
    return NETWORK_OUTCOMES[outcome](deliverRequest, delayedDeliveries);
  };

  let session = await openTestSession(device);
  await session.roundStore.startRound(COURSE, ROUND_SETUP);
  for (const step of steps) {
    if (step === 'restart') {
      session = await restartSession(device, session);
    } else if (step === 'wait') {
      await jest.advanceTimersByTimeAsync(5000);
    } else if (step === 'deliverDelayed') {
      await runDelayedDeliveries();
    } else {
      jest.setSystemTime(Date.now() + step.clockChangeMs);
      await saveStrokes(session, step.holeNumber, step.strokes);
    }
  }

  remainingOutcomes.length = 0;
  session = await restartSession(device, session);
  await session.outbox.flushEntries();
  await runDelayedDeliveries();
  return device.serverRounds.get(ROUND_SETUP.id).scores;
}

function mapStrokesByHole(scores) {
  return Object.fromEntries(scores.map((score) => [score.holeNumber, score.strokes]));
}

test('the server ends with the last entry for each hole, whatever the network and clock do', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, outcomesArbitrary, async (steps, outcomes) => {
      const serverScores = await runScenario(steps, outcomes);

      expect(mapStrokesByHole(serverScores)).toEqual(
        mapStrokesByHole(steps.filter((step) => step.strokes)),
      );
    }),
    { seed: 72, numRuns: 300 },
  );
});
