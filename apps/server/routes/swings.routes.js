import { SWING_VIDEO_LIMITS } from '@pipit/domain/swings';
import { Router } from 'express';
import {
  handleCreateSwing,
  handleDeleteSwing,
  handleGetSwing,
  handleGetSwingSkeleton,
  handleGetSwingStill,
  handleGetSwingVideo,
  handleListSwings,
  handleRetrySwing,
} from '../controllers/swings.controller.js';
import { requireSession } from '../middleware/session.js';
import { createUploadMiddleware } from '../middleware/upload.js';

const receiveVideo = createUploadMiddleware({
  fieldName: 'video',
  maxSizeBytes: SWING_VIDEO_LIMITS.maxSizeBytes,
});

export const swingsRouter = Router();

swingsRouter.post('/swings', requireSession, receiveVideo, handleCreateSwing);
swingsRouter.get('/swings', requireSession, handleListSwings);
swingsRouter.get('/swings/:id', requireSession, handleGetSwing);
swingsRouter.delete('/swings/:id', requireSession, handleDeleteSwing);
swingsRouter.post('/swings/:id/retry', requireSession, handleRetrySwing);
swingsRouter.get('/swings/:id/video', requireSession, handleGetSwingVideo);
swingsRouter.get('/swings/:id/skeleton', requireSession, handleGetSwingSkeleton);
swingsRouter.get('/swings/:id/stills/:phaseName', requireSession, handleGetSwingStill);
