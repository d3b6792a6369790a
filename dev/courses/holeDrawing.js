import { createRange } from '@pipit/domain/common';
import { calculateBearingDeg, createLocalProjection } from '@pipit/domain/geometry';
import { convertToPoint, isInsideRings, sampleLine } from '@pipit/server/course-import/geometry.js';
import Chance from 'chance';
import { createWave } from './shapes.js';

const TREE_CANDIDATE_COUNT = 2600;

const OUTLINE_STYLES = {
  fairway: 'fill="url(#stripes)" stroke="#559C55" stroke-width="3"',
  water: 'fill="#4C9BD0" stroke="#8CC4E4" stroke-width="1"',
  tee: 'fill="#86C776" stroke="#559C55" stroke-width="1.2"',
  green: 'fill="#A9E08F" stroke="#86C776" stroke-width="2.4"',
  bunker: 'fill="#F1E3B8" stroke="#CDBB88" stroke-width="0.6"',
};

const DEFINITIONS = `
  <pattern id="stripes" width="14" height="14" patternUnits="userSpaceOnUse" patternTransform="rotate(50)">
    <rect width="14" height="14" fill="#6DB262"/><rect width="7" height="14" fill="#76BA69"/>
  </pattern>
  <g id="tree">
    <circle cx="0.45" cy="-0.35" r="1.05" fill="#12301E" fill-opacity="0.35"/>
    <circle r="1" fill="#1F5233"/>
    <circle cx="-0.2" cy="0.2" r="0.7" fill="#2C6B40"/>
    <circle cx="-0.35" cy="0.35" r="0.35" fill="#3C7F4B"/>
  </g>`;

const FLAG = `
  <circle r="0.6" fill="#14213D"/>
  <path d="M0 0V13" stroke="#FFFFFF" stroke-width="0.5"/>
  <path d="M0.25 13L6 10.8L0.25 8.6Z" fill="#FF8A4C"/>`;

/** Returns the projection in which the tee of `hole` is the origin and its green is on the y axis. */
export function createHoleProjection(hole) {
  return createLocalProjection(hole.line[0], calculateBearingDeg(hole.line[0], hole.greenCenter));
}

/** Returns `{ x, y, radiusM }` of trees that stand in groves, clear of every hole and outline. */
function placeTrees(course, hole, { left, top, widthM, heightM }) {
  const { projectPoint, unprojectPoint } = createHoleProjection(hole);
  const chance = new Chance(course.name, hole.number);
  const getDensity = createWave(chance, [1, 2.3]);
  const linePoints = course.holes.flatMap(({ line }) => sampleLine(line, 15)).map(projectPoint);
  const edgePoints = course.outlines
    .flatMap(({ rings }) => rings[0].map(convertToPoint))
    .map(projectPoint);
  const waters = course.outlines.filter(({ type }) => type === 'water');
  const isClear = (tree, points, distanceM) =>
    points.every(({ x, y }) => (x - tree.x) ** 2 + (y - tree.y) ** 2 > distanceM ** 2);

  return createRange(1, TREE_CANDIDATE_COUNT)
    .map(() => ({
      x: left + chance.random() * widthM,
      y: top - chance.random() * heightM,
      radiusM: 3.5 + chance.random() * 3,
    }))
    .filter(({ x, y }) => getDensity(x / 30) + getDensity(y / 40) > -0.1)
    .filter((tree) => isClear(tree, linePoints, 38) && isClear(tree, edgePoints, 11))
    .filter((tree) => !waters.some(({ rings }) => isInsideRings(unprojectPoint(tree), rings)))
    .sort((a, b) => b.y - a.y);
}

/** Returns an SVG of `area`, in meters of the hole's projection, as seen from above. */
export function drawHole(course, hole, area, pixelsPerMeter) {
  const { projectPoint } = createHoleProjection(hole);
  const formatPoint = ({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`;
  const formatPath = (points) => `M${points.map(projectPoint).map(formatPoint).join('L')}`;
  const formatRings = (rings) =>
    rings.map((ring) => `${formatPath(ring.map(convertToPoint))}Z`).join('');

  const elements = [
    ...course.holes.map(
      ({ line }) =>
        `<path d="${formatPath(line)}" fill="none" stroke="#3F7D4B" stroke-width="76"/>`,
    ),
    ...course.outlines.map(
      ({ type, rings }) => `<path d="${formatRings(rings)}" ${OUTLINE_STYLES[type]}/>`,
    ),
    ...placeTrees(course, hole, area).map(
      (tree) =>
        `<use href="#tree" transform="translate(${formatPoint(tree)}) scale(${tree.radiusM})"/>`,
    ),
    `<g transform="translate(${formatPoint(projectPoint(hole.greenCenter))})">${FLAG}</g>`,
  ];
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${Math.ceil(area.widthM * pixelsPerMeter)}" height="${Math.ceil(area.heightM * pixelsPerMeter)}">
      <defs>${DEFINITIONS}</defs>
      <rect width="100%" height="100%" fill="#336B44"/>
      <g transform="scale(${pixelsPerMeter} ${-pixelsPerMeter}) translate(${-area.left} ${-area.top})"
         fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</g>
    </svg>`;
}
