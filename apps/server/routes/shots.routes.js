import { Router } from 'express';

export const shotsRouter = Router();
