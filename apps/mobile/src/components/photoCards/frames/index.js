import { THEMES } from '../../../design-system/index.js';
import { BigScoreFrame } from './BigScoreFrame.js';
import { CARD_SIZE } from './cardUnits.js';
import { ClassicFrame } from './ClassicFrame.js';
import { MASCOT_PANEL_HEIGHT, MascotFrame } from './MascotFrame.js';
import { MinimalFrame } from './MinimalFrame.js';

const DEFAULTS = { theme: THEMES.light, photoHeight: CARD_SIZE.height };

/**
 * The frames by ID. `Overlay` is drawn in `theme`, whatever the app's own, over a photo that is
 * `photoHeight` card units high. `backdrop` has the props of the `Backdrop` that replaces it.
 */
export const FRAMES = {
  mascot: {
    label: 'Mascot',
    Overlay: MascotFrame,
    theme: THEMES.dark,
    photoHeight: CARD_SIZE.height - MASCOT_PANEL_HEIGHT,
    backdrop: { groundHeight: 134, hasClouds: true },
  },
  classic: {
    ...DEFAULTS,
    label: 'Classic',
    Overlay: ClassicFrame,
    backdrop: { groundHeight: 184, hasClouds: true },
  },
  'big-score': {
    ...DEFAULTS,
    label: 'Big score',
    Overlay: BigScoreFrame,
    backdrop: { groundHeight: 100, hasClouds: false },
  },
  minimal: {
    ...DEFAULTS,
    label: 'Minimal',
    Overlay: MinimalFrame,
    backdrop: { groundHeight: 24, hasClouds: true },
  },
};

/** Returns the size in points of the photo's area on a card that is `width` points wide. */
export function getPhotoViewport(frameId, width) {
  return { width, height: (width * FRAMES[frameId].photoHeight) / CARD_SIZE.width };
}
