import { Router } from 'express';

export const flyoversRouter = Router();
