import { buildModelSwing } from '@pipit/domain/swings';
import { useMemo } from 'react';

export function useModelSwing(cameraView, handedness) {
  return useMemo(() => buildModelSwing({ cameraView, handedness }), [cameraView, handedness]);
}
