import { useIsFocused, useNavigation } from '@react-navigation/native';
import KeepAwake from '@sayem314/react-native-keep-awake';
import { CameraSwitchButton } from '../../components/media/CameraSwitchButton.js';
import { Viewfinder } from '../../components/media/Viewfinder.js';
import { FramingGuide } from '../../components/swings/FramingGuide.js';
import { RecordButton } from '../../components/swings/RecordButton.js';
import { RecordingCue } from '../../components/swings/RecordingCue.js';
import {
  DEFAULT_RECORDING_OPTIONS,
  RecordingOptions,
} from '../../components/swings/RecordingOptions.js';
import {
  Badge,
  Button,
  Column,
  createStyleHook,
  Header,
  Row,
  Screen,
  SPACING,
} from '../../design-system/index.js';
import { useCamera } from '../../hooks/media/useCamera.js';
import { useSwingRecording } from '../../hooks/swings/useSwingRecording.js';
import { useStoredValue } from '../../hooks/useStoredValue.js';

const useStyles = createStyleHook(({ colors }) => ({
  content: { backgroundColor: colors.hero },
  tip: { margin: SPACING.xl },
  controls: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));

export function SwingCameraScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const camera = useCamera('video');
  const [options, setOptions] = useStoredValue('swingRecording', DEFAULT_RECORDING_OPTIONS);
  const { remainingSeconds, startCountdown, cancelCountdown, stopRecording } = useSwingRecording(
    camera,
    (clip) => navigation.navigate('SwingReview', { clip, isRecorded: true }),
  );
  const isAvailable = !camera.isUnavailable;
  const isIdle = remainingSeconds === null;
  const libraryButtonProps = {
    label: 'Choose from library',
    icon: 'images-outline',
    onPress: () => navigation.navigate('SwingLibrary'),
  };

  return (
    <Screen
      header={<Header title="Record swing" isHero={isAvailable} />}
      footer={!isAvailable && <Button {...libraryButtonProps} variant="secondary" isFlexible />}
      hasHeroHeader={isAvailable}
      isScrollable={false}
      contentStyle={isAvailable && styles.content}
    >
      {isFocused && <KeepAwake />}
      <Viewfinder
        camera={camera}
        deniedMessage="Allow Pipit to use the camera in Settings to film your swing."
      >
        {remainingSeconds !== 0 && (
          <FramingGuide
            cameraView={options.cameraView}
            handedness={options.handedness}
            isMirrored={camera.position === 'front'}
          />
        )}
        {isIdle && (
          <Row justify="center" style={styles.tip}>
            <Badge icon="volume-high" label="Swing after the long beep" tone="hero" />
          </Row>
        )}
        {!isIdle && <RecordingCue remainingSeconds={remainingSeconds} />}
      </Viewfinder>
      {isAvailable && (
        <Column gap="md" style={styles.controls}>
          <RecordingOptions options={options} isDisabled={!isIdle} onChange={setOptions} />
          <Row>
            <Row isFlexible>
              <Button {...libraryButtonProps} variant="hero" isIconOnly isDisabled={!isIdle} />
            </Row>
            {isIdle ? (
              <RecordButton
                label="Start countdown"
                isDisabled={!camera.isReady}
                onPress={() => startCountdown(options.countdownSeconds)}
              />
            ) : (
              <RecordButton
                label={remainingSeconds > 0 ? 'Cancel countdown' : 'Stop recording'}
                isActive
                onPress={remainingSeconds > 0 ? cancelCountdown : stopRecording}
              />
            )}
            <Row justify="flex-end" isFlexible>
              <CameraSwitchButton camera={camera} isDisabled={!isIdle} />
            </Row>
          </Row>
        </Column>
      )}
    </Screen>
  );
}
