import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { loadLandmarkModel } from './landmarkModel.js';
import { startLiteRt } from './liteRt.js';
import { loadPersonDetector } from './personDetector.js';

await startLiteRt();
const methods = {
  detectPeople: await loadPersonDetector(),
  estimatePose: await loadLandmarkModel(),
};

for await (const [{ methodName, args }] of on(parentPort, 'message')) {
  parentPort.postMessage(await methods[methodName](...args));
}
