import {
  identityLinkSchema,
  socialProviderSchema,
  socialSignInSchema,
} from '@pipit/domain/accounts';
import { z } from 'zod';
import { parseInput } from '../lib/validation.js';
import {
  linkIdentity,
  listIdentities,
  signInWithIdentity,
  unlinkIdentity,
} from '../services/identities.service.js';

const providerParamsSchema = z.object({ provider: socialProviderSchema });

export async function handleSocialSignIn(request, response) {
  const proof = parseInput(socialSignInSchema, request.body);
  response.json(await signInWithIdentity(request.dependencies, proof, request.ip));
}

export async function handleListIdentities(request, response) {
  const items = await listIdentities(request.dependencies, request.userId);
  response.json({ items, nextCursor: null });
}

export async function handleLinkIdentity(request, response) {
  const link = parseInput(identityLinkSchema, request.body);
  response.json(await linkIdentity(request.dependencies, request.userId, link));
}

export async function handleUnlinkIdentity(request, response) {
  const { provider } = parseInput(providerParamsSchema, request.params);
  await unlinkIdentity(request.dependencies, request.userId, provider);
  response.status(204).end();
}
