import { z } from 'zod';
import { idSchema, instantSchema } from '../common/index.js';

export const FRAME_IDS = ['mascot', 'classic', 'big-score', 'minimal'];

export const PHOTO_CARD_LIMITS = {
  maxSizeBytes: 15 * 1024 * 1024,
  maxMegapixels: 50,
  maxCountPerRound: 50,
};

/** The text fields of a photo card's upload. */
export const newPhotoCardSchema = z.object({
  roundId: idSchema,
  frameId: z.enum(FRAME_IDS),
  createdAt: instantSchema.optional(),
});
