import { finished } from 'node:stream';
import { promisify } from 'node:util';

async function waitForExcessData(request, maxSizeBytes) {
  await new Promise((resolve) => {
    let sizeBytes = 0;
    request.on('data', (chunk) => {
      sizeBytes += chunk.length;
      if (sizeBytes > maxSizeBytes) {
        resolve();
      }
    });
  });
  // Node does not tell an answered request that its client hung up, so multer would keep its file.
  finished(request.socket, () => request.destroy());
}

/**
 * Returns `parseBody`, a middleware, made to fail with `createError()` as soon as the body is known
 * to exceed `maxSizeBytes`. body-parser and multer read all of such a body before they report it.
 */
export function limitBodySize(parseBody, maxSizeBytes, createError) {
  return function parseLimitedBody(request, response, next) {
    if (Number(request.headers['content-length']) > maxSizeBytes) {
      next(createError());
    } else if (request.headers['transfer-encoding']) {
      Promise.race([
        promisify(parseBody)(request, response),
        waitForExcessData(request, maxSizeBytes).then(createError),
      ]).then(next, next);
    } else {
      parseBody(request, response, next);
    }
  };
}
