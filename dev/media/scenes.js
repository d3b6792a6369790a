const LANDSCAPE = { width: 2000, height: 1500 };
const PORTRAIT = { width: 1500, height: 2000 };

/** The sample photos, by name. */
export const PHOTO_SCENES = {
  'bright-portrait': { ...PORTRAIT, palette: 'noon', hasGolfer: true },
  'dark-portrait': { ...PORTRAIT, palette: 'night', hasGolfer: true },
  'sunset-landscape': { ...LANDSCAPE, palette: 'sunset', hasGolfer: true },
  'mist-portrait': { ...PORTRAIT, palette: 'mist', hasGolfer: false },
  'bright-landscape': { ...LANDSCAPE, palette: 'noon', hasGolfer: false },
  'dark-landscape': { ...LANDSCAPE, palette: 'night', hasGolfer: false },
  'sunset-portrait': { ...PORTRAIT, palette: 'sunset', hasGolfer: false },
  'mist-landscape': { ...LANDSCAPE, palette: 'mist', hasGolfer: true },
};

/** The sample clips, by name, as options of `renderSampleSwing`. */
export const SWING_SCENES = {
  'good-face-on': { cameraView: 'face-on' },
  'good-down-the-line': { cameraView: 'down-the-line' },
  sway: { cameraView: 'face-on', fault: 'sway' },
  'early-extension': { cameraView: 'down-the-line', fault: 'earlyExtension' },
  'empty-scene': { cameraView: 'face-on', fault: 'emptyScene' },
  'standing-still': { cameraView: 'face-on', fault: 'standingStill' },
  'ends-at-impact': { cameraView: 'face-on', fault: 'endsAtImpact' },
  'feet-cut-off': { cameraView: 'face-on', fault: 'feetCutOff' },
};
