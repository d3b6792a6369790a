import { buildModelSwing } from '@pipit/domain/swings';
import { calculatePictureBounds } from '../../src/services/swings/framing.js';

const PANEL = { width: 180, height: 300 };
const { skeleton, phases } = buildModelSwing({ cameraView: 'face-on', handedness: 'right' });
const LANDSCAPE_SWING = { skeleton: { ...skeleton, width: 2400 }, phases, panel: PANEL };

describe('calculatePictureBounds', () => {
  test('keeps the hands in the panel in every frame', () => {
    const { left, width } = calculatePictureBounds(LANDSCAPE_SWING);

    const positionsX = skeleton.frames.map(({ pose }) => left + (pose.leftWrist.x * width) / 2400);
    expect(positionsX.filter((x) => x < 0 || x > PANEL.width)).toEqual([]);
  });

  test('shows a golfer at the same size in a landscape and a portrait picture', () => {
    const portraitBounds = calculatePictureBounds({ skeleton, phases, panel: PANEL });

    expect(calculatePictureBounds(LANDSCAPE_SWING).height).toBe(portraitBounds.height);
  });

  test('centers the whole picture when canCrop is false', () => {
    const bounds = calculatePictureBounds({ ...LANDSCAPE_SWING, canCrop: false });

    expect(bounds).toEqual({ left: 0, top: 102, width: 180, height: 96 });
  });
});
