import { useNavigation, useRoute } from '@react-navigation/native';
import { CardArea } from '../../components/photoCards/CardArea.js';
import { CardCapture } from '../../components/photoCards/CardCapture.js';
import { CardEditor } from '../../components/photoCards/CardEditor.js';
import { ExportButtons } from '../../components/photoCards/ExportButtons.js';
import { FramePicker } from '../../components/photoCards/FramePicker.js';
import { roundPropType } from '../../components/propTypes.js';
import { RoundLoader } from '../../components/rounds/RoundLoader.js';
import { Button, Header, Screen, Section, SPACING, Text } from '../../design-system/index.js';
import { useCardDesign } from '../../hooks/photoCards/useCardDesign.js';
import { useCardRendering } from '../../hooks/photoCards/useCardRendering.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';

const TITLE = 'Photo scorecard';
const CONTENT_STYLE = { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm };

function PhotoCard({ round }) {
  const navigation = useNavigation();
  const { photo = null } = useRoute().params;
  const { design, setFrameId, setCrop } = useCardDesign(round, photo);
  const { captureProps, isStored, getCard } = useCardRendering(round.id, design);
  useDiscardConfirmation(photo !== null && !isStored, "This photo scorecard won't be kept.");

  const footer = (
    <>
      <Button
        label="Take a photo"
        icon="camera-outline"
        variant="secondary"
        isIconOnly
        onPress={() => navigation.navigate('PhotoCardCamera')}
      />
      <Button
        label="Choose a photo"
        icon="images-outline"
        variant="secondary"
        isIconOnly
        onPress={() => navigation.navigate('PhotoCardLibrary')}
      />
      <ExportButtons getCard={getCard} />
    </>
  );

  return (
    <>
      {captureProps && <CardCapture {...captureProps} />}
      <Screen
        header={<Header title={TITLE} />}
        footer={footer}
        isScrollable={false}
        contentStyle={CONTENT_STYLE}
      >
        <CardArea>
          {(width) => <CardEditor design={design} width={width} onCropChange={setCrop} />}
        </CardArea>
        <Text variant="caption" color="textSecondary" align="center">
          {photo ? 'Drag to move your photo. Pinch to zoom.' : 'Add a photo, or share it as it is.'}
        </Text>
        <Section
          title="Frame"
          isCompact
          actionLabel="Remove photo"
          onAction={photo ? () => navigation.setParams({ photo: null }) : undefined}
        >
          <FramePicker design={design} onChange={setFrameId} />
        </Section>
      </Screen>
    </>
  );
}

PhotoCard.propTypes = { round: roundPropType.isRequired };

export function PhotoCardScreen() {
  return <RoundLoader title={TITLE}>{(round) => <PhotoCard round={round} />}</RoundLoader>;
}
