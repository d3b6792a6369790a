import { calculateGreenDistances, measureHazardsAhead } from '@pipit/domain/caddie';
import { convertDistance } from '@pipit/domain/geometry';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { Badge, Column, Figure, Row, Text } from '../../design-system/index.js';
import { useCaddie } from '../../hooks/holeMap/useCaddie.js';
import { formatDistance } from '../../utils/format.js';
import { holeLayoutPropType } from '../propTypes.js';
import { ElevationChange } from './ElevationChange.js';
import { HazardList } from './HazardList.js';
import { useMapStyles } from './mapStyles.js';

const FIGURE_SIZES = { edge: 28, center: 68, adjusted: 32, hazard: 22 };
const COMPACT_FIGURE_SIZES = { edge: 24, center: 54, adjusted: 26, hazard: 19 };

function PanelLabel(props) {
  return (
    <Text variant="supporting" color="onHeroSecondary" maxFontSizeMultiplier={1.3} {...props} />
  );
}

function EdgeDistance({ label, distanceM, units, size }) {
  return (
    <Row
      gap="sm"
      justify="space-between"
      accessible
      aria-label={`${label} ${formatDistance(distanceM, units)}`}
    >
      <PanelLabel>{label}</PanelLabel>
      <Figure size={size} color="onHero">
        {convertDistance(distanceM, units)}
      </Figure>
    </Row>
  );
}

EdgeDistance.propTypes = {
  label: PropTypes.string.isRequired,
  distanceM: PropTypes.number.isRequired,
  units: PropTypes.string.isRequired,
  size: PropTypes.number.isRequired,
};

/** Distances to the green, and below them the reach and carry of the hazards ahead. */
export function DistancePanel({ layout, isCompact }) {
  const sizes = isCompact ? COMPACT_FIGURE_SIZES : FIGURE_SIZES;
  const styles = useMapStyles();
  const { origin, isFromTee, isDimmed, units, adviseShot } = useCaddie(layout);
  const { frontM, centerM, backM } = calculateGreenDistances(layout.hole, origin);
  const { adjustedDistanceM, elevDiffM, club } = adviseShot(layout.hole.greenCenter);

  return (
    <Column gap="sm" isFlexible style={styles.passThrough}>
      <View style={styles.panel}>
        <View testID="green-distances" style={isDimmed && styles.dimmed}>
          {isFromTee && (
            <Text variant="label" color="accent">
              From the tee
            </Text>
          )}
          <EdgeDistance label="Back" distanceM={backM} units={units} size={sizes.edge} />
          <View accessible aria-label={`Center ${formatDistance(centerM, units)}`}>
            <Figure size={sizes.center} color="onHero">
              {convertDistance(centerM, units)}
            </Figure>
            <PanelLabel>{`Center · ${units}`}</PanelLabel>
          </View>
          <EdgeDistance label="Front" distanceM={frontM} units={units} size={sizes.edge} />
          <View style={styles.divider} />
          {adjustedDistanceM === null ? (
            <Text variant="caption" color="onHeroSecondary">
              {layout.isCompetitionMode ? 'Competition mode' : 'No elevation data'}
            </Text>
          ) : (
            <>
              <PanelLabel>Plays like</PanelLabel>
              <Row gap="sm" justify="space-between">
                <Figure
                  size={sizes.adjusted}
                  color="accent"
                  aria-label={`Plays like ${formatDistance(adjustedDistanceM, units)}`}
                >
                  {convertDistance(adjustedDistanceM, units)}
                </Figure>
                <ElevationChange elevDiffM={elevDiffM} units={units} color="onHero" />
              </Row>
            </>
          )}
          {club && (
            <Row accessible aria-label={`Suggested club ${club.label}`} style={{ marginTop: 4 }}>
              <Badge tone="hero" icon="golf" label={club.label} />
            </Row>
          )}
        </View>
      </View>
      <HazardList
        hazards={measureHazardsAhead(layout.hazards, layout.lineOfPlay, origin)}
        units={units}
        figureSize={sizes.hazard}
        isDimmed={isDimmed}
      />
    </Column>
  );
}

DistancePanel.propTypes = {
  layout: holeLayoutPropType.isRequired,
  isCompact: PropTypes.bool.isRequired,
};
