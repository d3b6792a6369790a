import { Router } from 'express';

export const checkinsRouter = Router();
