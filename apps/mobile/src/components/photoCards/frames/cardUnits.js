import { createContext, use, useMemo } from 'react';

/** A frame is designed on a card of this size, in card units, and drawn at any scale. */
export const CARD_SIZE = { width: 360, height: 450 };

export const CARD_ASPECT_RATIO = CARD_SIZE.width / CARD_SIZE.height;

/** The number of points in one card unit. */
export const CardScaleContext = createContext(1);

function scaleStyle(style, scale) {
  return Object.fromEntries(
    Object.entries(style).map(([property, value]) => {
      const isLength = typeof value === 'number' && !property.startsWith('flex');
      return [property, isLength ? value * scale : value];
    }),
  );
}

/** Returns `styles`, whose lengths are in card units, with their lengths in points. */
export function useCardStyles(styles) {
  const scale = use(CardScaleContext);
  return useMemo(
    () =>
      Object.fromEntries(
        Object.entries(styles).map(([name, style]) => [name, scaleStyle(style, scale)]),
      ),
    [scale, styles],
  );
}
