import { Router } from 'express';
import {
  handleCreateEvent,
  handleDeleteRemoval,
  handleExportResult,
  handleGetCard,
  handleGetEvent,
  handleGetLeaderboard,
  handleJoinEvent,
  handleListEvents,
  handleListMembers,
  handleListRemovals,
  handleRemoveMember,
  handleUpdateEvent,
} from '../controllers/events.controller.js';
import { requireSession } from '../middleware/session.js';

export const eventsRouter = Router();

eventsRouter.get('/events/:id/leaderboard', requireSession, handleGetLeaderboard);
eventsRouter.get('/events/:id/cards/:participantId', requireSession, handleGetCard);
eventsRouter.get('/events/:id/result.csv', requireSession, handleExportResult);
eventsRouter.get('/events', requireSession, handleListEvents);
eventsRouter.post('/events', requireSession, handleCreateEvent);
eventsRouter.get('/events/:id', requireSession, handleGetEvent);
eventsRouter.patch('/events/:id', requireSession, handleUpdateEvent);
eventsRouter.get('/events/:id/members', requireSession, handleListMembers);
eventsRouter.post('/events/:id/members', requireSession, handleJoinEvent);
eventsRouter.delete('/events/:id/members/:userId', requireSession, handleRemoveMember);
eventsRouter.get('/events/:id/removals', requireSession, handleListRemovals);
eventsRouter.delete('/events/:id/removals/:userId', requireSession, handleDeleteRemoval);
