import { Router } from 'express';
import { handleGetConfig, handleGetHealth } from '../controllers/system.controller.js';

export const systemRouter = Router();

systemRouter.get('/health', handleGetHealth);
systemRouter.get('/config', handleGetConfig);
