import { Router } from 'express';
import { handleGetStats } from '../controllers/stats.controller.js';
import { requireSession } from '../middleware/session.js';

export const statsRouter = Router();

statsRouter.get('/stats', requireSession, handleGetStats);
