import { startApiServer } from '@pipit/server/apiServer.js';
import { createApp } from '@pipit/server/app.js';
import { createExternalServices } from '@pipit/server/lib/externalServices.js';
import express from 'express';
import { createPreviewRouter, dropRequestInAirplaneMode } from './previewRouter.js';
import { createAccountStandIns } from './standIns/accountStandIns.js';
import { createBookingStandIns } from './standIns/bookingStandIns.js';

/**
 * Starts the real API with stand-ins for its external services. The same port serves the browser
 * preview under /preview and the stand-ins' controls under /dev. `serveBundle` handles /preview/app.js.
 */
export async function startDevServer({ config, logger, serveBundle }) {
  const standIns = [await createAccountStandIns(config), await createBookingStandIns(config)];

  return startApiServer({
    config,
    logger,
    externalServices: Object.assign(
      createExternalServices({}),
      ...standIns.map((standIn) => standIn.externalServices),
    ),
    createRequestHandler: (dependencies) =>
      express()
        .get('/', (request, response) => response.redirect('/preview/'))
        .use('/preview', createPreviewRouter(serveBundle))
        .use(
          '/dev',
          express.json(),
          ...standIns.map((standIn) => standIn.createRouter(dependencies)),
        )
        .use(dropRequestInAirplaneMode, createApp(dependencies)),
  });
}
