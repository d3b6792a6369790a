import { getVideoLimitErrorCode } from '@pipit/domain/swings';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { RecordingSound } from '../../components/swings/RecordingSound.js';
import { LIMIT_MESSAGES } from '../../components/swings/swingText.js';
import { useSession } from '../../context/AuthContext.js';
import {
  Button,
  Column,
  Header,
  Screen,
  SPACING,
  StateView,
  Text,
  ThemeContext,
  THEMES,
} from '../../design-system/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';

const styles = StyleSheet.create({
  notes: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

export function SwingReviewScreen() {
  const navigation = useNavigation();
  const { clip, isRecorded } = useRoute().params;
  const { swings } = useSession();
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const [limitErrorCode, setLimitErrorCode] = useState(null);
  useDiscardConfirmation(isRecorded, "This recording won't be kept.");

  const handleLoad = ({ duration, naturalSize }) =>
    setLimitErrorCode(getVideoLimitErrorCode({ ...naturalSize, durationMs: duration * 1000 }));

  const submission = useAction(
    async () => {
      const swingId = await swings.createSwing(clip);
      const [tabsRoute] = navigation.getState().routes;
      navigation.reset({
        index: 1,
        routes: [tabsRoute, { name: 'SwingDetail', params: { swingId } }],
      });
    },
    { isErrorInline: true },
  );

  const actions = (
    <>
      <Button
        label={isRecorded ? 'Retake' : 'Change'}
        variant="secondary"
        isFlexible
        isDisabled={submission.isRunning}
        onPress={() => navigation.popTo(isRecorded ? 'SwingCamera' : 'SwingLibrary')}
      />
      <Button
        label="Analyze swing"
        isFlexible
        isDisabled={limitErrorCode !== null}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );

  return (
    <ThemeContext value={THEMES.dark}>
      <Screen header={<Header title="Review" />} footer={actions} isScrollable={false}>
        {isRecorded && <RecordingSound name="end" />}
        <Column isFlexible>
          {hasPlaybackFailed ? (
            <StateView
              icon="videocam-off-outline"
              title="Can't play this video"
              message="Pipit may still be able to analyze it."
            />
          ) : (
            <Video
              testID="reviewed-clip"
              source={{ uri: clip.uri }}
              style={StyleSheet.absoluteFill}
              resizeMode="contain"
              repeat
              muted
              mixWithOthers="mix"
              disableFocus
              onLoad={handleLoad}
              onError={() => setHasPlaybackFailed(true)}
            />
          )}
        </Column>
        <Column gap="sm" style={styles.notes}>
          <ErrorBanner
            error={limitErrorCode ? { code: limitErrorCode } : submission.error}
            messages={LIMIT_MESSAGES}
          />
          <Text variant="supporting" color="textSecondary" align="center">
            Can you see yourself head to feet, from address to finish?
          </Text>
        </Column>
      </Screen>
    </ThemeContext>
  );
}
