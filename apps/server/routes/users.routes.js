import { Router } from 'express';
import {
  handleLinkIdentity,
  handleListIdentities,
  handleUnlinkIdentity,
} from '../controllers/identities.controller.js';
import { handleChangePassword } from '../controllers/passwords.controller.js';
import {
  handleDeleteUser,
  handleExportRounds,
  handleExportUser,
  handleGetUser,
  handleUpdateUser,
} from '../controllers/users.controller.js';
import { requireSession } from '../middleware/session.js';

export const usersRouter = Router();

usersRouter.get('/me', requireSession, handleGetUser);
usersRouter.patch('/me', requireSession, handleUpdateUser);
usersRouter.delete('/me', requireSession, handleDeleteUser);
usersRouter.put('/me/password', requireSession, handleChangePassword);
usersRouter.get('/me/identities', requireSession, handleListIdentities);
usersRouter.post('/me/identities', requireSession, handleLinkIdentity);
usersRouter.delete('/me/identities/:provider', requireSession, handleUnlinkIdentity);
usersRouter.get('/me/export', requireSession, handleExportUser);
usersRouter.get('/me/export/rounds.csv', requireSession, handleExportRounds);
