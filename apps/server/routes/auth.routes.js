import { Router } from 'express';
import {
  handleEmailSignIn,
  handleRegister,
  handleSignOut,
} from '../controllers/auth.controller.js';
import { handleSocialSignIn } from '../controllers/identities.controller.js';
import {
  handleRequestPasswordReset,
  handleResetPassword,
} from '../controllers/passwords.controller.js';
import { requireSession } from '../middleware/session.js';

export const authRouter = Router();

authRouter.post('/auth/register', handleRegister);
authRouter.post('/auth/email', handleEmailSignIn);
authRouter.post('/auth/social', handleSocialSignIn);
authRouter.post('/auth/password-reset', handleRequestPasswordReset);
authRouter.post('/auth/password-reset/confirm', handleResetPassword);
authRouter.delete('/auth/session', requireSession, handleSignOut);
