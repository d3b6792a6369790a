import { Router } from 'express';
import { authRouter } from './auth.routes.js';
import { bookingsRouter } from './bookings.routes.js';
import { chatRouter } from './chat.routes.js';
import { checkinsRouter } from './checkins.routes.js';
import { clubsRouter } from './clubs.routes.js';
import { coursesRouter } from './courses.routes.js';
import { eventsRouter } from './events.routes.js';
import { flyoversRouter } from './flyovers.routes.js';
import { photoCardsRouter } from './photoCards.routes.js';
import { roundsRouter } from './rounds.routes.js';
import { shotsRouter } from './shots.routes.js';
import { statsRouter } from './stats.routes.js';
import { swingsRouter } from './swings.routes.js';
import { systemRouter } from './system.routes.js';
import { usersRouter } from './users.routes.js';

export const apiRouter = Router();

// Express tries the routers in order, so the busiest come first.
apiRouter.use(
  roundsRouter,
  eventsRouter,
  coursesRouter,
  statsRouter,
  chatRouter,
  shotsRouter,
  clubsRouter,
  bookingsRouter,
  checkinsRouter,
  swingsRouter,
  photoCardsRouter,
  flyoversRouter,
  usersRouter,
  authRouter,
  systemRouter,
);
