import { useNavigation, useRoute } from '@react-navigation/native';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { CardArea } from '../../components/photoCards/CardArea.js';
import { ExportButtons } from '../../components/photoCards/ExportButtons.js';
import { photoCardPropType } from '../../components/photoCards/propTypes.js';
import { StoredCardImage } from '../../components/photoCards/StoredCardImage.js';
import { UploadBanner } from '../../components/photoCards/UploadBanner.js';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { Button, Header, Screen, SPACING, StateView } from '../../design-system/index.js';
import { useCardImage } from '../../hooks/photoCards/useCardImage.js';
import { useStoredCard } from '../../hooks/photoCards/useStoredCards.js';
import { useAction } from '../../hooks/useAction.js';

const TITLE = 'Photo scorecard';
const CONTENT_STYLE = { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg };

function StoredPhotoCard({ card }) {
  const navigation = useNavigation();
  const { photoCards } = useSession();
  const { askConfirmation } = useFeedback();
  const image = useCardImage(card);

  const deletion = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this photo scorecard?',
      message:
        "It will be gone from this round. Your scores and any copy in your photos won't change.",
      confirmLabel: 'Delete photo scorecard',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await photoCards.deleteCard(card);
    }
  });

  const footer = (
    <>
      <Button
        label="Delete"
        icon="trash-outline"
        variant="secondary"
        isIconOnly
        onPress={deletion.run}
      />
      <ExportButtons getCard={async () => card} />
    </>
  );

  return (
    <Screen
      header={<Header title={TITLE} />}
      footer={footer}
      isScrollable={image.error !== null}
      contentStyle={CONTENT_STYLE}
    >
      <UploadBanner cardId={card.id} />
      <QueryFallback query={image} errorTitle="Can't load this scorecard">
        <CardArea>{(width) => <StoredCardImage image={image} width={width} />}</CardArea>
      </QueryFallback>
    </Screen>
  );
}

StoredPhotoCard.propTypes = { card: photoCardPropType.isRequired };

export function StoredPhotoCardScreen() {
  const card = useStoredCard(useRoute().params.cardId);

  return card ? (
    <StoredPhotoCard card={card} />
  ) : (
    <Screen header={<Header title={TITLE} />}>
      <StateView
        icon="trash-outline"
        title="Photo scorecard deleted"
        message="It's no longer on this round."
      />
    </Screen>
  );
}
