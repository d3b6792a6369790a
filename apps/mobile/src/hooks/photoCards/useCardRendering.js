import { useState } from 'react';
import { releaseCapture } from 'react-native-view-shot';
import { useSession } from '../../context/AuthContext.js';

/**
 * Returns `getCard()`, which resolves to the stored card of `design` and renders it only once, and
 * `isStored`, which is true after that. While `captureProps` is set, the screen renders a
 * `CardCapture` with them.
 */
export function useCardRendering(roundId, design) {
  const { photoCards } = useSession();
  const [captureProps, setCaptureProps] = useState(null);
  const [cardsByDesign, setCardsByDesign] = useState({});
  const designKey = JSON.stringify(design);

  async function renderCard() {
    const imageUri = await new Promise((resolve, reject) => {
      setCaptureProps({ design, onCapture: resolve, onError: reject });
    }).finally(() => setCaptureProps(null));

    try {
      const card = await photoCards.createCard({ roundId, frameId: design.frameId, imageUri });
      setCardsByDesign((cards) => ({ ...cards, [designKey]: card }));
      return card;
    } finally {
      releaseCapture(imageUri);
    }
  }

  return {
    captureProps,
    isStored: designKey in cardsByDesign,
    getCard: async () => cardsByDesign[designKey] ?? renderCard(),
  };
}
