import { Router } from 'express';
import {
  handleBlockUser,
  handleDeleteMessage,
  handleDismissReports,
  handleListBlocks,
  handleListMessages,
  handleListReports,
  handleReportMessage,
  handleSendMessage,
  handleUnblockUser,
} from '../controllers/chat.controller.js';
import { requireSession } from '../middleware/session.js';

export const chatRouter = Router();

chatRouter.get('/events/:id/messages', requireSession, handleListMessages);
chatRouter.post('/events/:id/messages', requireSession, handleSendMessage);
chatRouter.delete('/events/:id/messages/:messageId', requireSession, handleDeleteMessage);
chatRouter.get('/events/:id/reports', requireSession, handleListReports);
chatRouter.put('/events/:id/reports/:messageId', requireSession, handleReportMessage);
chatRouter.delete('/events/:id/reports/:messageId', requireSession, handleDismissReports);
chatRouter.get('/blocks', requireSession, handleListBlocks);
chatRouter.put('/blocks/:userId', requireSession, handleBlockUser);
chatRouter.delete('/blocks/:userId', requireSession, handleUnblockUser);
