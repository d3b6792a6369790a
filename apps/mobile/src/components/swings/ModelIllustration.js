import { MODEL_PHASE_TIMES_MS } from '@pipit/domain/swings';
import { StyleSheet } from 'react-native';
import { BRAND_COLORS, Card, Row } from '../../design-system/index.js';
import { useModelSwing } from '../../hooks/swings/useModelSwing.js';
import { ModelPicture } from './ModelPicture.js';
import { SizedView } from './SizedView.js';

const PHASE_NAMES = ['address', 'top', 'impact', 'finish'];

const styles = StyleSheet.create({ panel: { flex: 1, aspectRatio: 0.56 } });

/** The model swing as a strip of four poses. */
export function ModelIllustration() {
  const model = useModelSwing('face-on', 'right');

  return (
    <Card isHero isPadded={false}>
      <Row>
        {PHASE_NAMES.map((phaseName) => (
          <SizedView
            key={phaseName}
            style={styles.panel}
            renderContent={(panel) => (
              <ModelPicture
                model={model}
                timeMs={MODEL_PHASE_TIMES_MS[phaseName]}
                panel={panel}
                color={BRAND_COLORS.orange}
              />
            )}
          />
        ))}
      </Row>
    </Card>
  );
}
