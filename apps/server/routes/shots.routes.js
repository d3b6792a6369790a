import { Router } from 'express';
import {
  handleDeleteShot,
  handleListShots,
  handleSaveShot,
} from '../controllers/shots.controller.js';
import { requireSession } from '../middleware/session.js';

export const shotsRouter = Router();

shotsRouter.get('/shots', requireSession, handleListShots);
shotsRouter.put('/shots/:id', requireSession, handleSaveShot);
shotsRouter.delete('/shots/:id', requireSession, handleDeleteShot);
