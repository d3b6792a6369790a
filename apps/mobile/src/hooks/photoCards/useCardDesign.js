import { FRAME_IDS } from '@pipit/domain/photoCards';
import { useMemo, useState } from 'react';
import { buildCardContent } from '../../services/photoCards/cardContent.js';
import { DEFAULT_CROP } from '../../services/photoCards/photoCrop.js';
import { useStoredValue } from '../useStoredValue.js';
import { useUser } from '../useUser.js';

/** Returns the `design` of a card of `round` with `photo`, and its setters. The frame is remembered. */
export function useCardDesign(round, photo) {
  const { displayName } = useUser();
  const [frameId, setFrameId] = useStoredValue('photoCardFrame', FRAME_IDS[0]);
  const [cropsByUri, setCropsByUri] = useState({});
  const content = useMemo(() => buildCardContent(round, displayName), [round, displayName]);

  return {
    design: { content, frameId, photo, crop: cropsByUri[photo?.uri] ?? DEFAULT_CROP },
    setFrameId,
    setCrop: (crop) => setCropsByUri({ [photo.uri]: crop }),
  };
}
