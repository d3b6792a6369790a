import { Router } from 'express';

export const photoCardsRouter = Router();
