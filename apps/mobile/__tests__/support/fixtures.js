import { createRange } from '@pipit/domain/common';
import { offsetPoint } from '@pipit/domain/geometry';

export const USER = {
  id: 'mina',
  email: 'mina@example.com',
  displayName: 'Mina Okafor',
  units: 'm',
  handicap: null,
  hasPassword: true,
};

const CLUBHOUSE = { lat: 52, lng: -1 };

/** Returns a straight 350 m par 4 that runs north, 100 m east of the hole before it. */
function buildMappedHole(number) {
  const tee = offsetPoint(CLUBHOUSE, 90, number * 100);
  const [greenFront, greenCenter, greenBack] = [338, 350, 362].map((distanceM) =>
    offsetPoint(tee, 0, distanceM),
  );

  return {
    number,
    par: 4,
    strokeIndex: number,
    teePoints: [{ teeSet: 'White', ...tee }],
    line: [tee, greenCenter],
    greenFront,
    greenCenter,
    greenBack,
    videoUrl: null,
  };
}

export const COURSE = {
  ...CLUBHOUSE,
  id: 'heron-lakes',
  name: 'Heron Lakes',
  town: 'Alderwick',
  timeZone: 'Europe/London',
  holeCount: 18,
  par: 72,
  isOwn: false,
  hasImportedPars: true,
  hasImportedStrokeIndexes: true,
  hasMap: true,
  hasVideo: false,
  hasCheckin: false,
  attribution: null,
  teeSets: [{ name: 'White', courseRating: null, slopeRating: null }],
  holes: createRange(1, 18).map(buildMappedHole),
  outlines: [],
  terrain: null,
};

export const ROUND_SETUP = { id: 'round-1', teeSet: 'White', startHole: 1, holeCount: 18 };
