import { createRange } from '@pipit/domain/common';
import {
  buildModelBody,
  getModelPosture,
  MODEL_PHASE_TIMES_MS,
  MODEL_PICTURE,
} from '@pipit/domain/swings';
import Chance from 'chance';
import { drawGolfer } from '../swings/golferDrawing.js';

// The scene is a square of this side, and a photo shows its middle.
const SCENE_SIZE = 2000;
const HORIZON_Y = 1040;

/** `brightness` multiplies the daylight colors of the ground, and `haze` veils the whole scene. */
const PALETTES = {
  noon: { sky: ['#3f93e0', '#9fd0f5', '#f2f9ff'], sun: '#fffdf0', sunY: 380, brightness: 1.05 },
  mist: { sky: ['#eef4f8', '#ffffff', '#fff8e8'], sun: '#ffffff', sunY: 640, haze: 0.5 },
  sunset: { sky: ['#40407e', '#e2736a', '#ffd27d'], sun: '#fff1c2', sunY: 800, brightness: 0.62 },
  night: { sky: ['#03060f', '#0d1734', '#33345e'], sun: '#cfd8f5', sunY: 470, brightness: 0.26 },
};

function drawClouds(chance, color) {
  return createRange(1, 16)
    .map(() => {
      const x = chance.integer({ min: 0, max: SCENE_SIZE });
      const y = chance.integer({ min: 120, max: 820 });
      const radius = chance.integer({ min: 120, max: 320 });
      return `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius / 6}" fill="${color}"/>`;
    })
    .join('');
}

function drawTreeLine(chance, { baseY, maxRadius, colors }) {
  return createRange(0, 170)
    .map((index) => {
      const radius = chance.integer({ min: maxRadius / 2, max: maxRadius });
      const rise = chance.integer({ min: 0, max: maxRadius }) * (1.3 + Math.sin(index / 9));
      return `<circle cx="${index * 12}" cy="${baseY - rise}" r="${radius}" fill="${chance.pickone(colors)}"/>`;
    })
    .join('');
}

function drawMowingStripes() {
  return createRange(-5, 5)
    .map(
      (index) =>
        `<path d="M${1300 + index * 110} ${HORIZON_Y}h55L${900 + index * 760} 2000h-380Z"/>`,
    )
    .join('');
}

function drawCourse(chance) {
  return `
    <path d="M0 930Q300 790 640 900T1300 890T2000 850V1100H0Z" fill="#86aebd"/>
    ${drawTreeLine(chance, { baseY: 1010, maxRadius: 40, colors: ['#4d8768', '#568f6d'] })}
    ${drawTreeLine(chance, { baseY: 1050, maxRadius: 30, colors: ['#24593a', '#2e6a41', '#3b7a47'] })}
    <rect y="${HORIZON_Y}" width="2000" height="960" fill="url(#grass)"/>
    <g fill="#ffffff" opacity="0.07">${drawMowingStripes()}</g>
    <path d="M0 1075Q420 1060 640 1105T420 1190T0 1260Z" fill="url(#water)"/>
    <ellipse cx="1370" cy="1170" rx="390" ry="74" fill="#7fc468"/>
    <ellipse cx="1370" cy="1166" rx="345" ry="58" fill="#a6de86"/>
    <path d="M1380 1300Q1480 1240 1680 1250T1930 1310T1660 1350T1380 1300Z" fill="#f4e7c0"/>
    <ellipse cx="1420" cy="1168" rx="13" ry="4" fill="#1f3d28"/>
    <path d="M1420 1168V900" stroke="#ffffff" stroke-width="7"/>
    <path d="M1423 900q50 4 104 36q-54 14-104 36Z" fill="#e8412f"/>`;
}

function drawPlayer() {
  const body = buildModelBody(getModelPosture(MODEL_PHASE_TIMES_MS.top));
  const scale = 0.9;
  return `<g transform="translate(${900 - (MODEL_PICTURE.width * scale) / 2} 410) scale(${scale})">
    ${drawGolfer(body, { cameraView: 'face-on', headTurnRadians: 0 })}
  </g>`;
}

/** Returns the SVG of a scene from `PHOTO_SCENES`. */
export function drawPhoto({ width, height, palette, hasGolfer }) {
  const { sky, sun, sunY, brightness = 1, haze = 0 } = PALETTES[palette];
  const chance = new Chance(palette);
  const channels = ['R', 'G', 'B'].map(
    (channel) => `<feFunc${channel} type="linear" slope="${brightness}"/>`,
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="${(SCENE_SIZE - width) / 2} ${(SCENE_SIZE - height) / 2} ${width} ${height}">
    <linearGradient id="sky" x2="0" y2="1">
      ${sky.map((color, index) => `<stop offset="${index * 0.46}" stop-color="${color}"/>`).join('')}
    </linearGradient>
    <linearGradient id="grass" x2="0" y2="1">
      <stop stop-color="#7dbd5c"/><stop offset="1" stop-color="#3c8a3c"/>
    </linearGradient>
    <linearGradient id="water" x2="0" y2="1">
      <stop stop-color="#cfe9f7"/><stop offset="1" stop-color="#4c9bd0"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${sun}" stop-opacity="${0.8 * brightness}"/>
      <stop offset="1" stop-color="${sun}" stop-opacity="0"/>
    </radialGradient>
    <filter id="light" color-interpolation-filters="sRGB">
      <feComponentTransfer>${channels.join('')}</feComponentTransfer>
    </filter>
    <rect width="2000" height="${HORIZON_Y}" fill="url(#sky)"/>
    <circle cx="1480" cy="${sunY}" r="460" fill="url(#glow)"/>
    <circle cx="1480" cy="${sunY}" r="64" fill="${sun}"/>
    ${drawClouds(chance, 'url(#glow)')}
    <g filter="url(#light)">${drawCourse(chance)}${hasGolfer ? drawPlayer() : ''}</g>
    <rect width="2000" height="2000" fill="#ffffff" opacity="${haze}"/>
  </svg>`;
}
