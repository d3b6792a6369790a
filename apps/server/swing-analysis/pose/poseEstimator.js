import { on } from 'node:events';
import { Worker } from 'node:worker_threads';

/**
 * Calls `callback` with `{ detectPeople(image), estimatePose(image, crop) }`, which run BlazePose
 * in a worker thread. The thread and its memory are released when `callback` settles.
 */
export async function runWithPoseEstimator(callback) {
  // LiteRT prints a hundred lines of diagnostics when it starts. A failure is an `error` event.
  const thread = new Worker(new URL('./poseThread.js', import.meta.url), {
    stdout: true,
    stderr: true,
  });
  thread.stdout.resume();
  thread.stderr.resume();
  const replies = on(thread, 'message', { close: ['exit'] });

  async function callThread(methodName, ...args) {
    thread.postMessage({ methodName, args });
    const { done, value } = await replies.next();
    if (done) {
      throw new Error(`The pose thread exited before it answered ${methodName}`);
    }
    return value[0];
  }

  try {
    return await callback({
      detectPeople: (image) => callThread('detectPeople', image),
      estimatePose: (image, crop) => callThread('estimatePose', image, crop),
    });
  } finally {
    await thread.terminate();
  }
}
