import { PHOTO_CARD_LIMITS } from '@pipit/domain/photoCards';
import { Router } from 'express';
import {
  handleCreatePhotoCard,
  handleDeletePhotoCard,
  handleGetPhotoCardImage,
  handleListPhotoCards,
} from '../controllers/photoCards.controller.js';
import { requireSession } from '../middleware/session.js';
import { createUploadMiddleware } from '../middleware/upload.js';

const receiveImage = createUploadMiddleware({
  fieldName: 'image',
  maxSizeBytes: PHOTO_CARD_LIMITS.maxSizeBytes,
});

export const photoCardsRouter = Router();

photoCardsRouter.get('/rounds/:id/photo-cards', requireSession, handleListPhotoCards);
photoCardsRouter.get('/photo-cards/:id/image', requireSession, handleGetPhotoCardImage);
photoCardsRouter.put('/photo-cards/:id', requireSession, receiveImage, handleCreatePhotoCard);
photoCardsRouter.delete('/photo-cards/:id', requireSession, handleDeletePhotoCard);
