import { Router } from 'express';

export async function createAccountStandIns() {
  return { externalServices: {}, createRouter: () => Router() };
}
