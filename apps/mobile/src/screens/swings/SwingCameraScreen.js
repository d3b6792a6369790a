import { useIsFocused, useNavigation } from '@react-navigation/native';
import KeepAwake from '@sayem314/react-native-keep-awake';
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
  const isFrontCamera = camera.position === 'front';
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
            isMirrored={isFrontCamera}
          />
        )}
        {isIdle && (
          <Row justify="center" style={styles.tip}>
            <Badge icon="volume-high" label="Volume up. Swing after the long beep." tone="hero" />
          </Row>
        )}
        {!isIdle && <RecordingCue remainingSeconds={remainingSeconds} />}
      </Viewfinder>
      {isAvailable && isIdle && (
        <Column gap="md" style={styles.controls}>
          <RecordingOptions options={options} onChange={setOptions} />
          <Row>
            <Row isFlexible>
              <Button {...libraryButtonProps} variant="hero" isIconOnly />
            </Row>
            <RecordButton
              label="Start countdown"
              isDisabled={!camera.isReady}
              onPress={() => startCountdown(options.countdownSeconds)}
            />
            <Row justify="flex-end" isFlexible>
              {camera.canSwitchPosition && (
                <Button
                  label={isFrontCamera ? 'Use the back camera' : 'Use the front camera'}
                  icon="camera-reverse-outline"
                  variant="hero"
                  isIconOnly
                  onPress={camera.switchPosition}
                />
              )}
            </Row>
          </Row>
        </Column>
      )}
      {!isIdle && (
        <Row justify="center" style={styles.controls}>
          <RecordButton
            label={remainingSeconds > 0 ? 'Cancel countdown' : 'Stop recording'}
            isActive
            onPress={remainingSeconds > 0 ? cancelCountdown : stopRecording}
          />
        </Row>
      )}
    </Screen>
  );
}
