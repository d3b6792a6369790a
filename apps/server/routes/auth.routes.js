import { Router } from 'express';
import {
  handleEmailSignIn,
  handleRegister,
  handleSignOut,
} from '../controllers/auth.controller.js';
import { requireSession } from '../middleware/session.js';

export const authRouter = Router();

authRouter.post('/auth/register', handleRegister);
authRouter.post('/auth/email', handleEmailSignIn);
authRouter.delete('/auth/session', requireSession, handleSignOut);
