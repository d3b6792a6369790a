import { Router } from 'express';
import {
  handleDeleteBooking,
  handleGetLink,
  handleLinkAccount,
  handleListBookings,
  handleRefreshBookings,
  handleSaveBooking,
  handleUnlinkAccount,
} from '../controllers/bookings.controller.js';
import { requireSession } from '../middleware/session.js';

export const bookingsRouter = Router();

bookingsRouter.get('/bookings', requireSession, handleListBookings);
bookingsRouter.put('/bookings/:id', requireSession, handleSaveBooking);
bookingsRouter.delete('/bookings/:id', requireSession, handleDeleteBooking);
bookingsRouter.get('/booking-link', requireSession, handleGetLink);
bookingsRouter.put('/booking-link', requireSession, handleLinkAccount);
bookingsRouter.delete('/booking-link', requireSession, handleUnlinkAccount);
bookingsRouter.post('/booking-link/refresh', requireSession, handleRefreshBookings);
