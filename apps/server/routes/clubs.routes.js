import { Router } from 'express';
import { handleListClubs, handleSaveClub } from '../controllers/clubs.controller.js';
import { requireSession } from '../middleware/session.js';

export const clubsRouter = Router();

clubsRouter.get('/clubs', requireSession, handleListClubs);
clubsRouter.put('/clubs/:id', requireSession, handleSaveClub);
