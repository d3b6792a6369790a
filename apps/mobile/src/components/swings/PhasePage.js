import PropTypes from 'prop-types';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, ListGroup, ListRow, Section, SPACING } from '../../design-system/index.js';
import { ImprovementCard } from './ImprovementCard.js';
import { PassedCheckCard } from './PassedCheckCard.js';
import { phasePropType, swingPropType } from './propTypes.js';
import { CAMERA_VIEW_LABELS, formatTempo, PHASE_LABELS } from './swingText.js';

const styles = StyleSheet.create({ content: { gap: SPACING.md, padding: SPACING.lg } });

/** The checks of `phase`, then the rest of the swing, with links to its other improvement points. */
export function PhasePage({ swing, phase, onSelectPhase }) {
  const otherIssues = swing.phases.flatMap(({ name, issues }, phaseIndex) =>
    name === phase.name ? [] : issues.map((title) => ({ title, name, phaseIndex })),
  );
  const hasTempoCheck = phase.checks.some((check) => check.id === 'tempo');

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {phase.checks.map((check) =>
        check.isInRange ? (
          <PassedCheckCard key={check.id} check={check} />
        ) : (
          <ImprovementCard key={check.id} check={check} />
        ),
      )}
      <Section title="Whole swing" isCompact>
        <ListGroup>
          {swing.issues.length === 0 && (
            <ListRow
              title="No faults found"
              subtitle="All six phases passed their checks."
              leading={<Icon name="checkmark-done-circle" color="success" />}
            />
          )}
          {otherIssues.map(({ title, name, phaseIndex }) => (
            <ListRow
              key={`${name}:${title}`}
              title={title}
              subtitle={PHASE_LABELS[name]}
              leading={<Icon name="alert-circle" color="warning" />}
              onPress={() => onSelectPhase(phaseIndex)}
            />
          ))}
          {!hasTempoCheck && <ListRow title="Tempo" value={formatTempo(swing.tempo.ratio)} />}
          <ListRow title="Filmed" value={CAMERA_VIEW_LABELS[swing.cameraView]} />
        </ListGroup>
      </Section>
    </ScrollView>
  );
}

PhasePage.propTypes = {
  swing: swingPropType.isRequired,
  phase: phasePropType.isRequired,
  onSelectPhase: PropTypes.func.isRequired,
};
