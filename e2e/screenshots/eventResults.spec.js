import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createRange } from '@pipit/domain/common';
import { buildLeaderboardRows, listRoundParticipants } from '@pipit/domain/events';
import { EMPTY_SCORE } from '@pipit/domain/rounds';
import { createEvent, patchEventStatus } from '@pipit/server/tests/support/eventFactories.js';
import { createCourse } from '@pipit/server/tests/support/factories.js';
import Chance from 'chance';
import { registerUser } from '../support/backend.js';
import { openEvent } from '../support/events.js';
import { expect, test } from '../support/phone.js';
import { captureScreen, LONG_COURSE_NAME } from '../support/screenshots.js';

const IMAGE_DIRECTORY = path.join(import.meta.dirname, '../../screenshots/event-results');

const SAMPLES = {
  'four-players': { playerCount: 4, courseName: 'Willow Bend', fields: { name: 'Friday Four' } },
  'full-field-countback': {
    playerCount: 144,
    courseName: LONG_COURSE_NAME,
    fields: {
      name: 'The Forty-Second Annual Lower Middlesborough Charity Invitational',
      scoringFormat: 'stableford',
      allowancePercent: 95,
      usesCountback: true,
    },
  },
  'full-field-ties': {
    playerCount: 144,
    courseName: 'Willow Bend',
    fields: { scoringFormat: 'net' },
  },
};

/** Returns the rows of `playerCount` finished cards in `event`. Every fourth is a guest's. */
function generateRows(event, playerCount) {
  const chance = new Chance(11);
  const participants = createRange(1, playerCount).map((number) => {
    const scores = event.holes.map((hole) => ({
      ...EMPTY_SCORE,
      holeNumber: hole.number,
      strokes: hole.par + chance.weighted([-1, 0, 1, 2], [1, 8, 8, 2]),
    }));
    const [participant] = listRoundParticipants({ ...event, handicap: 10, guests: [], scores });
    return {
      ...participant,
      participantId: String(number),
      displayName: chance.name(),
      isGuest: number % 4 === 0,
    };
  });
  return buildLeaderboardRows(event, participants);
}

/** Presses Share image, and returns the bytes that reach the share sheet. */
async function shareImage(phone) {
  await phone.pressButton('Share image');
  await expect.poll(phone.getDeviceState).toMatchObject({ sharedItem: { mimeType: 'image/png' } });
  const { sharedItem } = await phone.getDeviceState();
  return (await fetch(sharedItem.uri)).bytes();
}

test.use({ deviceScaleFactor: 2 });

for (const [name, { playerCount, courseName, fields }] of Object.entries(SAMPLES)) {
  test(`the result of ${name}`, async ({ openPhone }) => {
    const user = await registerUser();
    const course = await createCourse(user, { name: courseName });
    const createdEvent = await createEvent(user, { ...fields, courseId: course.id });
    const { body: event } = await patchEventStatus(user, createdEvent, 'closed');
    const rows = generateRows(event, playerCount);
    const phone = await openPhone({ user });
    await phone.page.routeWebSocket(/socket\.io/, () => {});
    await phone.page.route('**/leaderboard', (route) =>
      route.fetch().then((response) => route.fulfill({ response, json: { rows } })),
    );
    await phone.restartApp();

    await openEvent(phone, event);
    await expect(phone.getByText(/^(Winner|Joint winners)$/)).toBeVisible();
    await captureScreen(phone, `event-results/${name}`);
    await phone.pressButton('Share result');
    await mkdir(IMAGE_DIRECTORY, { recursive: true });
    await writeFile(path.join(IMAGE_DIRECTORY, `${name}-image.png`), await shareImage(phone));
  });
}
