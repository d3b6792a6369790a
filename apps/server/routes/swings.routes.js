import { Router } from 'express';

export const swingsRouter = Router();
