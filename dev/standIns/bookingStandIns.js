import { Router } from 'express';

export async function createBookingStandIns() {
  return { externalServices: {}, createRouter: () => Router() };
}
