import { createStyleHook, RADII, SPACING } from '../../design-system/index.js';

export const PANEL_WIDTH = 128;
export const TOP_BAR_HEIGHT = 62;

export const useMapStyles = createStyleHook(({ colors }) => ({
  control: { backgroundColor: colors.mapPanel, borderRadius: RADII.card },
  panel: {
    minWidth: PANEL_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    backgroundColor: colors.mapPanel,
    borderRadius: RADII.card,
  },
  divider: { height: 1, marginVertical: SPACING.sm, backgroundColor: colors.heroTrack },
  dimmed: { opacity: 0.55 },
  passThrough: { pointerEvents: 'box-none' },
}));
