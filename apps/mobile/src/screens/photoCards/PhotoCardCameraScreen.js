import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { CameraSwitchButton } from '../../components/media/CameraSwitchButton.js';
import { Viewfinder } from '../../components/media/Viewfinder.js';
import {
  Button,
  createStyleHook,
  Header,
  RADII,
  Row,
  Screen,
  SPACING,
  Touchable,
} from '../../design-system/index.js';
import { useCamera } from '../../hooks/media/useCamera.js';
import { usePhotoDelivery } from '../../hooks/photoCards/usePhotoDelivery.js';
import { useAction } from '../../hooks/useAction.js';
import { AppError } from '../../services/errors.js';

const PHOTO_ASPECT_RATIO = 3 / 4;
const MESSAGES = {
  CAPTURE_FAILED: "Couldn't take the photo. Check that your phone has free space and try again.",
};

const useStyles = createStyleHook(({ colors }) => ({
  content: { justifyContent: 'space-evenly', backgroundColor: colors.hero },
  controls: { paddingVertical: SPACING.md },
  shutter: { padding: 3, borderWidth: 4, borderRadius: RADII.pill, borderColor: colors.onHero },
  shutterDisc: { width: 60, height: 60, borderRadius: RADII.pill, backgroundColor: colors.onHero },
}));

export function PhotoCardCameraScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const camera = useCamera('photo');
  const deliverPhoto = usePhotoDelivery();
  const isAvailable = !camera.isUnavailable;

  const capture = useAction(
    () =>
      camera.takePhoto().then(deliverPhoto, (cause) => {
        throw new AppError('CAPTURE_FAILED', 'Cannot capture a photo', { cause });
      }),
    { messages: MESSAGES },
  );

  const footer = camera.isUnavailable && (
    <Button
      label="Choose from library"
      icon="images-outline"
      variant="secondary"
      isFlexible
      onPress={() => navigation.replace('PhotoCardLibrary')}
    />
  );

  return (
    <Screen
      header={<Header title="Take a photo" isHero={isAvailable} />}
      hasHeroHeader={isAvailable}
      footer={footer}
      isScrollable={false}
      contentStyle={isAvailable && styles.content}
    >
      <Viewfinder
        camera={camera}
        deniedMessage="Allow Pipit to use the camera in Settings to take a photo for your scorecard."
        style={{ maxHeight: width / PHOTO_ASPECT_RATIO }}
      />
      {isAvailable && (
        <Row style={styles.controls}>
          <Row isFlexible />
          <Touchable
            aria-label="Shutter"
            isDisabled={!camera.isReady || capture.isRunning}
            style={styles.shutter}
            onPress={capture.run}
          >
            <View style={styles.shutterDisc} />
          </Touchable>
          <Row justify="center" isFlexible>
            <CameraSwitchButton camera={camera} isDisabled={capture.isRunning} />
          </Row>
        </Row>
      )}
    </Screen>
  );
}
