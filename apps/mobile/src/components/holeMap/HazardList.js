import { convertDistance } from '@pipit/domain/geometry';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Column, Figure, SPACING, Text } from '../../design-system/index.js';
import { formatDistance } from '../../utils/format.js';
import { useMapStyles } from './mapStyles.js';

const MAX_HAZARD_COUNT = 3;
const HAZARD_LABELS = { bunker: 'Bunker', water: 'Water' };

const styles = StyleSheet.create({
  // A hazard that does not fit wraps into a second column, which is clipped away. A column's
  // first child never wraps, so an empty view takes that position.
  list: { position: 'absolute', inset: 0, flexWrap: 'wrap', overflow: 'hidden' },
  firstChild: { width: '100%', marginBottom: -SPACING.xs },
  hazard: { width: '100%', paddingVertical: SPACING.xs + 2 },
});

/** The reach and carry of as many of the nearest `hazards` as fit in the free height. */
export function HazardList({ hazards, units, figureSize, isDimmed }) {
  const mapStyles = useMapStyles();

  return (
    <Column isFlexible style={mapStyles.passThrough}>
      <Column gap="xs" style={[styles.list, mapStyles.passThrough]}>
        <View style={styles.firstChild} />
        {hazards.slice(0, MAX_HAZARD_COUNT).map(({ id, type, side, reachM, carryM }) => (
          <View
            key={id}
            accessible
            aria-label={`${HAZARD_LABELS[type]} ${side}, reach ${formatDistance(reachM, units)}, carry ${formatDistance(carryM, units)}`}
            style={[mapStyles.panel, styles.hazard]}
          >
            <Text
              variant="supporting"
              color="onHeroSecondary"
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
            >{`${HAZARD_LABELS[type]} ${side}`}</Text>
            <Figure
              size={figureSize}
              color="onHero"
              style={isDimmed && mapStyles.dimmed}
            >{`${convertDistance(reachM, units)} – ${convertDistance(carryM, units)}`}</Figure>
          </View>
        ))}
      </Column>
    </Column>
  );
}

HazardList.propTypes = {
  hazards: PropTypes.arrayOf(
    PropTypes.shape({ reachM: PropTypes.number, carryM: PropTypes.number }),
  ).isRequired,
  units: PropTypes.string.isRequired,
  figureSize: PropTypes.number.isRequired,
  isDimmed: PropTypes.bool.isRequired,
};
