import { fileURLToPath } from 'node:url';
import express from 'express';
import { createSampleMediaRouter } from './media/sampleMediaRouter.js';

function serveDirectory(relativePath, baseUrl) {
  return express.static(fileURLToPath(new URL(relativePath, baseUrl)));
}

export function createPreviewRouter(serveBundle) {
  return express
    .Router()
    .get('/app.js', serveBundle)
    .use('/media', createSampleMediaRouter())
    .use(serveDirectory('preview/public', import.meta.url))
    .use(
      '/fonts',
      serveDirectory('assets/fonts', import.meta.resolve('@pipit/mobile/package.json')),
    )
    .use(
      '/fonts',
      serveDirectory(
        'fonts',
        import.meta.resolve('@react-native-vector-icons/ionicons/package.json'),
      ),
    );
}

/** Gives a preview in airplane mode, which sets this cookie, a real network failure. */
export function dropRequestInAirplaneMode(request, response, next) {
  if (request.headers.cookie?.includes('isAirplaneMode=true')) {
    request.socket.destroy();
  } else {
    next();
  }
}
