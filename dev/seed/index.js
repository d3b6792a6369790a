import { registerUser } from '@pipit/server/services/auth.service.js';
import { updateUser } from '@pipit/server/services/users.service.js';
import { EMPTY_LOGIN, SEASON_LOGIN } from '../testLogins.js';
import { seedBookings } from './bookings.js';
import { seedCourses } from './courses.js';
import { seedFlyovers } from './flyovers.js';
import { seedRounds } from './rounds.js';
import { seedShots } from './shots.js';
import { seedSwings } from './swings.js';

/** Returns the ID of the user with `login.email`, and whether this call registered it. */
async function ensureUser(dependencies, login) {
  const existingUser = await dependencies.database.queryRow(
    'SELECT id FROM users WHERE email = $1',
    [login.email],
  );
  const user = existingUser ?? (await registerUser(dependencies, login, 'seed')).user;
  return { id: user.id, isNew: !existingUser };
}

/** Adds the sample data once. Returns the four course IDs, `seasonUserId` and `isFirstRun`. */
export async function seedDatabase(dependencies) {
  const courseIds = await seedCourses(dependencies);
  const seasonUser = await ensureUser(dependencies, SEASON_LOGIN);
  await ensureUser(dependencies, EMPTY_LOGIN);

  const samples = { ...courseIds, seasonUserId: seasonUser.id, isFirstRun: seasonUser.isNew };
  if (samples.isFirstRun) {
    await updateUser(dependencies, seasonUser.id, { handicap: 13.4 });
    await seedRounds(dependencies, samples);
    await seedShots(dependencies, samples);
    await seedBookings(dependencies, samples);
  }
  return samples;
}

/** Renders the sample videos. That is slow, so it runs after start-up. */
export async function seedMedia(dependencies, samples) {
  await seedFlyovers(dependencies, samples.heronLakesId);
  if (samples.isFirstRun) {
    await seedSwings(dependencies, samples);
  }
}
