import { Router } from 'express';

export const bookingsRouter = Router();
