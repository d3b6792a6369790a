import { createRange } from '@pipit/domain/common';
import { MODEL_PICTURE } from '@pipit/domain/swings';

const { width, height, groundY } = MODEL_PICTURE;
const HORIZON_Y = 690;

function drawCloud(x, y, scale) {
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="#f4f9fd">
    <rect x="-80" y="0" width="170" height="36" rx="18"/>
    <circle cx="-25" cy="2" r="30"/><circle cx="25" cy="-6" r="38"/>
  </g>`;
}

function drawTreeLine(color, centerY, phase) {
  const crowns = createRange(0, 18).map((index) => {
    const radius = 30 + 10 * Math.sin(index * 2.3 + phase);
    return `<circle cx="${index * 40}" cy="${centerY - radius}" r="${radius}"/>`;
  });
  return `<g fill="${color}">${crowns.join('')}<rect y="${centerY - 30}" width="${width}" height="60"/></g>`;
}

function drawTargetGreen(x, y, scale, flagColor) {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse rx="70" ry="10" fill="#a5d47c"/>
    <path d="M0 0V-62" stroke="#ffffff" stroke-width="3"/>
    <path d="M1 -62l28 10l-28 10z" fill="${flagColor}"/>
  </g>`;
}

function drawMowingStripe(index) {
  return `<rect y="${HORIZON_Y + index ** 2 * 22}" width="${width}" height="${index * 22}" fill="#69ad55"/>`;
}

/** Returns the SVG elements of an empty driving range. */
export function drawRange() {
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#79b7ea"/><stop offset="1" stop-color="#e2f1fa"/>
    </linearGradient>
    <rect width="${width}" height="${HORIZON_Y}" fill="url(#sky)"/>
    ${drawCloud(130, 150, 1)}${drawCloud(590, 270, 0.7)}
    ${drawTreeLine('#7fae94', HORIZON_Y - 18, 1)}${drawTreeLine('#4b8760', HORIZON_Y + 14, 0)}
    <rect y="${HORIZON_Y}" width="${width}" height="${height - HORIZON_Y}" fill="#76b95e"/>
    ${createRange(1, 5).map(drawMowingStripe).join('')}
    ${drawTargetGreen(95, 745, 1, '#f5b82e')}${drawTargetGreen(625, 715, 0.65, '#e5484d')}
    <path d="M120 ${groundY - 36}H620l50 90H70z" fill="#2f7a45"/>`;
}
