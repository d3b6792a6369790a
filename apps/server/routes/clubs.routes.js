import { Router } from 'express';

export const clubsRouter = Router();
