import { Router } from 'express';
import {
  handleGetPoints,
  handleListCheckins,
  handleRedeemPass,
} from '../controllers/checkins.controller.js';
import { requireSession } from '../middleware/session.js';

export const checkinsRouter = Router();

checkinsRouter.post('/checkins/redeem', handleRedeemPass);
checkinsRouter.get('/checkins', requireSession, handleListCheckins);
checkinsRouter.get('/points', requireSession, handleGetPoints);
