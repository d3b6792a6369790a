import { Router } from 'express';
import { handleGetUser, handleUpdateUser } from '../controllers/users.controller.js';
import { requireSession } from '../middleware/session.js';

export const usersRouter = Router();

usersRouter.get('/me', requireSession, handleGetUser);
usersRouter.patch('/me', requireSession, handleUpdateUser);
