import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { Badge, RADII, Section, SPACING, Touchable } from '../../design-system/index.js';
import { useCardImage } from '../../hooks/photoCards/useCardImage.js';
import { useQueuedUpload, useRoundCards } from '../../hooks/photoCards/useStoredCards.js';
import { roundPropType } from '../propTypes.js';
import { FRAMES } from './frames/index.js';
import { photoCardPropType } from './propTypes.js';
import { StoredCardImage } from './StoredCardImage.js';

const THUMBNAIL_WIDTH = 148;

const styles = StyleSheet.create({
  // The list scrolls to the edges of the screen.
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  listContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  thumbnail: { width: THUMBNAIL_WIDTH, alignItems: 'flex-start', gap: SPACING.xs },
  image: { overflow: 'hidden', borderRadius: RADII.field },
});

function CardThumbnail({ card }) {
  const navigation = useNavigation();
  const image = useCardImage(card);
  const upload = useQueuedUpload(card.id);
  const status = upload && (upload.rejection ? 'Not uploaded' : 'On this phone');

  return (
    <Touchable
      aria-label={[`${FRAMES[card.frameId].label} scorecard`, status].filter(Boolean).join(', ')}
      style={styles.thumbnail}
      onPress={() => navigation.navigate('StoredPhotoCard', { cardId: card.id })}
    >
      <View aria-hidden style={styles.image}>
        <StoredCardImage image={image} width={THUMBNAIL_WIDTH} />
      </View>
      {upload && (
        <Badge
          label={status}
          icon={upload.rejection ? 'alert-circle' : 'cloud-upload-outline'}
          tone={upload.rejection ? 'error' : 'neutral'}
        />
      )}
    </Touchable>
  );
}

CardThumbnail.propTypes = { card: photoCardPropType.isRequired };

/** The photo scorecards of `round`, or nothing when it has none. */
export function RoundPhotoCards({ round }) {
  const cards = useRoundCards(round);
  if (cards.length === 0) {
    return null;
  }

  return (
    <Section title="Photo scorecards">
      <FlatList
        horizontal
        data={cards}
        initialNumToRender={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item }) => <CardThumbnail card={item} />}
      />
    </Section>
  );
}

RoundPhotoCards.propTypes = { round: roundPropType.isRequired };
