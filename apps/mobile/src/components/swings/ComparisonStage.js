import { alignSwingTime } from '@pipit/domain/swings';
import { useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import {
  BRAND_COLORS,
  createStyleHook,
  Icon,
  RADII,
  Row,
  SPACING,
  Text,
  THEMES,
  TOUCH_SIZE,
  Touchable,
} from '../../design-system/index.js';
import { useModelSwing } from '../../hooks/swings/useModelSwing.js';
import { ComparisonSheet } from './ComparisonSheet.js';
import { ModelPicture } from './ModelPicture.js';
import { playbackPropType, sizePropType, swingPropType } from './propTypes.js';
import { SizedView } from './SizedView.js';
import { formatSwingName } from './swingText.js';
import { VideoPicture } from './VideoPicture.js';

const WINDOW_HEIGHT_FRACTION = 0.35;
// A panel is dark in every theme.
const COMPARED_COLOR = THEMES.dark.colors.success;

const useStyles = createStyleHook(({ colors }) => ({
  stage: { paddingHorizontal: SPACING.lg },
  panel: { flex: 1, borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colors.hero },
  labelArea: { position: 'absolute', maxWidth: '100%', minHeight: TOUCH_SIZE, padding: SPACING.sm },
  label: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
    backgroundColor: THEMES.dark.colors.background,
  },
  labelText: { flexShrink: 1 },
}));

function AlignedModelPicture({ swing, playback, panel }) {
  const model = useModelSwing(swing.cameraView, swing.handedness);
  const timeMs = useStore(playback.store, (state) =>
    alignSwingTime(state.timeMs, playback.phases, model.phases),
  );
  return <ModelPicture model={model} timeMs={timeMs} panel={panel} color={COMPARED_COLOR} />;
}

AlignedModelPicture.propTypes = {
  swing: swingPropType.isRequired,
  playback: playbackPropType.isRequired,
  panel: sizePropType.isRequired,
};

/** Shows `swing` beside the model swing or a past one, both at the same point of the same phase. */
export function ComparisonStage({ swing, playback }) {
  const styles = useStyles();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [pastSwing, setPastSwing] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const comparedName = pastSwing ? formatSwingName(pastSwing) : 'Model swing';
  // On Android each video has a SurfaceView, whose cropped part would show in the other's panel.
  const canCrop = !pastSwing || Platform.OS !== 'android';

  const renderVideo = ({ id }, panel, color) => (
    <VideoPicture
      key={id}
      swingId={id}
      playback={playback}
      panel={panel}
      color={color}
      canCrop={canCrop}
    />
  );

  return (
    <Row gap="sm" align="stretch" style={[styles.stage, { height }]}>
      <SizedView
        testID="own-panel"
        style={styles.panel}
        renderContent={(panel) => renderVideo(swing, panel, BRAND_COLORS.orange)}
      >
        <View style={styles.labelArea}>
          <View style={styles.label}>
            <Text variant="caption" color="onHero">
              You
            </Text>
          </View>
        </View>
      </SizedView>
      <SizedView
        testID="compared-panel"
        style={styles.panel}
        renderContent={(panel) =>
          pastSwing ? (
            renderVideo(pastSwing, panel, COMPARED_COLOR)
          ) : (
            <AlignedModelPicture swing={swing} playback={playback} panel={panel} />
          )
        }
      >
        <Touchable
          aria-label={`Compare with: ${comparedName}`}
          style={styles.labelArea}
          onPress={() => setIsChoosing(true)}
        >
          <Row gap="xs" style={styles.label}>
            <Text variant="caption" color="onHero" numberOfLines={1} style={styles.labelText}>
              {comparedName}
            </Text>
            <Icon name="chevron-down" size={14} color="onHero" />
          </Row>
        </Touchable>
      </SizedView>
      {isChoosing && (
        <ComparisonSheet
          swing={swing}
          selectedId={pastSwing?.id}
          onSelect={setPastSwing}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Row>
  );
}

ComparisonStage.propTypes = {
  swing: swingPropType.isRequired,
  playback: playbackPropType.isRequired,
};
