import { Router } from 'express';
import { handleGetFlyover } from '../controllers/flyovers.controller.js';
import { requireSession } from '../middleware/session.js';

export const flyoversRouter = Router();

flyoversRouter.get('/courses/:id/holes/:holeNumber/video', requireSession, handleGetFlyover);
