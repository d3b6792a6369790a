import { THEMES } from '../../../design-system/index.js';
import { BigScoreFrame } from './BigScoreFrame.js';
import { CARD_SIZE } from './cardUnits.js';
import { ClassicFrame, getClassicPanelHeight } from './ClassicFrame.js';
import { MASCOT_PANEL_HEIGHT, MascotFrame } from './MascotFrame.js';
import { MinimalFrame } from './MinimalFrame.js';

const DEFAULTS = { theme: THEMES.light, getPanelHeight: () => 0, groundHeight: 0 };

/**
 * The frames by ID. `Overlay` is drawn in `theme`, whatever the app's own. The photo fills the card
 * above an opaque panel of `getPanelHeight(content)` card units. With no photo, the drawn course
 * stands `groundHeight` units above that panel.
 */
export const FRAMES = {
  mascot: {
    ...DEFAULTS,
    label: 'Mascot',
    Overlay: MascotFrame,
    theme: THEMES.dark,
    getPanelHeight: () => MASCOT_PANEL_HEIGHT,
  },
  classic: {
    ...DEFAULTS,
    label: 'Classic',
    Overlay: ClassicFrame,
    getPanelHeight: getClassicPanelHeight,
  },
  'big-score': { ...DEFAULTS, label: 'Big score', Overlay: BigScoreFrame, groundHeight: 168 },
  minimal: { ...DEFAULTS, label: 'Minimal', Overlay: MinimalFrame, groundHeight: 24 },
};

/** Returns the size in points of the photo's area in `design`, on a card `width` points wide. */
export function getPhotoViewport({ frameId, content }, width) {
  const height = CARD_SIZE.height - FRAMES[frameId].getPanelHeight(content);
  return { width, height: (height * width) / CARD_SIZE.width };
}
