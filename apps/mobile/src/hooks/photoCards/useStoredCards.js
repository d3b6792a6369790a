import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../../context/AuthContext.js';

/** Returns the cards of `round`, newest first: the phone's own, merged with the server's. */
export function useRoundCards(round) {
  const { photoCards } = useSession();
  useQuery({
    queryKey: ['photoCardDownload', round.id],
    queryFn: () => photoCards.downloadCards(round.id).then(() => null),
    enabled: round.status === 'finished',
    meta: { isPersisted: false },
  });

  return useStore(
    photoCards.store,
    useShallow(({ cards }) =>
      cards
        .filter((card) => card.roundId === round.id)
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    ),
  );
}

/** Returns the card with `cardId`, or undefined once it is deleted. */
export function useStoredCard(cardId) {
  const { photoCards } = useSession();
  return useStore(photoCards.store, ({ cards }) => cards.find((card) => card.id === cardId));
}

/** Returns the outbox entry of a card that has not reached the server, or undefined. */
export function useQueuedUpload(cardId) {
  const { outbox } = useSession().photoCards;
  return useStore(outbox.store, ({ entries }) => entries.find((entry) => entry.groupId === cardId));
}
