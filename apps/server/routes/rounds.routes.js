import { Router } from 'express';
import {
  handleCreateRound,
  handleDeleteRound,
  handleEndRound,
  handleGetRound,
  handleListRounds,
  handleSaveScore,
} from '../controllers/rounds.controller.js';
import { requireSession } from '../middleware/session.js';

export const roundsRouter = Router();

roundsRouter.put('/rounds/:id/scores/:holeNumber', requireSession, handleSaveScore);
roundsRouter.put('/rounds/:id/guests/:guestId/scores/:holeNumber', requireSession, handleSaveScore);
roundsRouter.get('/rounds', requireSession, handleListRounds);
roundsRouter.get('/rounds/:id', requireSession, handleGetRound);
roundsRouter.put('/rounds/:id', requireSession, handleCreateRound);
roundsRouter.patch('/rounds/:id', requireSession, handleEndRound);
roundsRouter.delete('/rounds/:id', requireSession, handleDeleteRound);
