import { sumBy } from '@pipit/domain/common';
import {
  getJointCenter,
  interpolateNumber,
  mapPose,
  projectModelPoint,
} from '@pipit/domain/swings';

const SKIN = { fill: '#e2ac86', outline: '#b9805c' };
const SHIRT = { fill: '#f2672a', outline: '#c44c17' };
const TROUSERS = { fill: '#26355c', outline: '#151e38' };
const WHITE = { fill: '#f7f7f4', outline: '#b5bab8' };
const STEEL = { fill: '#c9ced6', outline: '#59606b' };
const HAIR_COLOR = '#43291a';

/** Draws an outlined limb through `points`, with one of `widths` for each segment. */
function drawLimb(points, widths, { fill, outline }) {
  const drawSegments = (color, extraWidth) =>
    widths.map((width, index) => {
      const [start, end] = points.slice(index);
      return `<path d="M${start.x} ${start.y}L${end.x} ${end.y}" stroke="${color}" stroke-width="${width + extraWidth}"/>`;
    });
  return [...drawSegments(outline, 4), ...drawSegments(fill, 0)].join('');
}

function drawLeg(pose, side) {
  const [hip, knee, ankle, toe] = ['Hip', 'Knee', 'Ankle', 'Toe'].map((type) => pose[side + type]);
  return [
    drawLimb([{ x: ankle.x, y: ankle.y + 18 }, toe], [30], WHITE),
    drawLimb([hip, knee, { x: ankle.x, y: ankle.y - 12 }], [62, 46], TROUSERS),
  ].join('');
}

function drawArm(pose, side) {
  const [shoulder, elbow, wrist] = ['Shoulder', 'Elbow', 'Wrist'].map((type) => pose[side + type]);
  const sleeveEnd = {
    x: interpolateNumber(shoulder.x, elbow.x, 0.45),
    y: interpolateNumber(shoulder.y, elbow.y, 0.45),
  };
  return [
    drawLimb([shoulder, elbow, wrist], [32, 25], SKIN),
    drawLimb([shoulder, sleeveEnd], [42], SHIRT),
    drawLimb([wrist, pose.rightWrist], [30], side === 'left' ? WHITE : SKIN),
  ].join('');
}

function drawTorso(pose) {
  const raisePoint = ({ x, y }, distance) => ({ x, y: y - distance });
  const corners = [
    raisePoint(pose.leftShoulder, -8),
    raisePoint(pose.rightShoulder, -8),
    raisePoint(pose.rightHip, 38),
    raisePoint(pose.leftHip, 38),
  ];
  const spine = [
    raisePoint(getJointCenter(pose, 'Shoulder'), -20),
    raisePoint(getJointCenter(pose, 'Hip'), 52),
  ];
  const drawShape = (points, strokeWidth) =>
    `<polygon points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" stroke-width="${strokeWidth}"/>`;

  return `${drawLimb([pose.leftHip, pose.rightHip], [72], TROUSERS)}
    <g fill="${SHIRT.fill}" stroke="${SHIRT.fill}">${drawShape(corners, 50)}${drawShape(spine, 84)}</g>`;
}

/** `yaw` is where the face points, in radians from the camera toward the right of the picture. */
function drawHead(pose, yaw) {
  const { head } = pose;
  const neck = getJointCenter(pose, 'Shoulder');
  const rollDegrees = (Math.atan2(head.x - neck.x, neck.y - head.y) * 180) / Math.PI;
  const drawFeature = (angle, element) =>
    Math.cos(yaw + angle) > -0.1
      ? `<g transform="translate(${32 * Math.sin(yaw + angle)})">${element}</g>`
      : '';
  const eye = `<ellipse cy="-1" rx="6.5" ry="4" fill="#ffffff"/><circle r="3.4" fill="#2a1a10"/>
    <path d="M-7 -9q7 -4 14 0" stroke="${HAIR_COLOR}" stroke-width="3" fill="none"/>`;
  const ear = `<ellipse cy="4" rx="6" ry="10" fill="${SKIN.fill}" stroke="${SKIN.outline}" stroke-width="2"/>`;

  return `<g transform="translate(${head.x} ${head.y}) rotate(${rollDegrees})">
    <path d="M0 20V58" stroke="#cf966f" stroke-width="36"/>
    <ellipse rx="34" ry="44" fill="${SKIN.fill}" stroke="${SKIN.outline}" stroke-width="2"/>
    <ellipse cx="${-20 * Math.sin(yaw)}" cy="-4" rx="${17 * (1 - Math.cos(yaw))}" ry="30" fill="${HAIR_COLOR}"/>
    ${drawFeature(-0.45, eye)}${drawFeature(0.45, eye)}
    ${drawFeature(-1.57, ear)}${drawFeature(1.57, ear)}
    ${drawFeature(0, `<path d="M0 1l7 15h-14z" fill="#c98d66"/>`)}
    ${drawFeature(0, `<ellipse cx="${-8 * Math.sin(yaw)}" cy="27" rx="${6 + 5 * Math.cos(yaw)}" ry="3" fill="#a5524a"/>`)}
    <path d="M-35 -18a35 33 0 0 1 70 0z" fill="${TROUSERS.fill}"/>
    <ellipse cx="${24 * Math.sin(yaw)}" cy="-19" rx="37" ry="5" fill="${TROUSERS.outline}"/>
  </g>`;
}

function drawClub({ leftWrist, clubHead }) {
  return [
    drawLimb([leftWrist, clubHead], [3], STEEL),
    drawLimb([{ x: clubHead.x - 18, y: clubHead.y }, clubHead], [13], STEEL),
  ].join('');
}

/** Returns the SVG elements of a clothed golfer, for a result of `buildModelBody`. */
export function drawGolfer(body, { cameraView, headTurnRadians }) {
  const isFaceOn = cameraView === 'face-on';
  const pose = mapPose(body, (point) => projectModelPoint(point, cameraView));
  const getDepth = (...joints) =>
    sumBy(joints, (joint) => (isFaceOn ? -body[joint][2] : body[joint][0])) / joints.length;

  const upperParts = [
    { depth: getDepth('leftShoulder', 'rightShoulder'), svg: drawTorso(pose) },
    {
      depth: getDepth('head'),
      svg: drawHead(pose, headTurnRadians + (isFaceOn ? 0 : Math.PI / 2)),
    },
    { depth: getDepth('leftWrist'), svg: drawClub(pose) },
    { depth: getDepth('leftElbow', 'leftShoulder'), svg: drawArm(pose, 'left') },
    { depth: getDepth('rightElbow', 'rightShoulder'), svg: drawArm(pose, 'right') },
  ].toSorted((a, b) => b.depth - a.depth);

  return `<g stroke-linecap="round" stroke-linejoin="round">
    ${drawLeg(pose, 'left')}${drawLeg(pose, 'right')}${upperParts.map(({ svg }) => svg).join('')}
  </g>`;
}
