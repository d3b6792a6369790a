import compression from 'compression';
import { Router } from 'express';
import {
  handleAddCourse,
  handleGetCourse,
  handleGetCourseThumbnail,
  handleSaveScorecard,
  handleSearchCourses,
} from '../controllers/courses.controller.js';
import { requireSession } from '../middleware/session.js';

export const coursesRouter = Router();

coursesRouter.get('/courses', requireSession, handleSearchCourses);
coursesRouter.post('/courses', requireSession, handleAddCourse);
coursesRouter.get('/courses/:id', requireSession, compression(), handleGetCourse);
coursesRouter.get(
  '/courses/:id/thumbnail',
  requireSession,
  compression(),
  handleGetCourseThumbnail,
);
coursesRouter.put('/courses/:id/scorecard', requireSession, compression(), handleSaveScorecard);
