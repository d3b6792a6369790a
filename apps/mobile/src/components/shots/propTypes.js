import PropTypes from 'prop-types';

const { bool, number, oneOf, shape, string } = PropTypes;

export const pointPropType = shape({ lat: number, lng: number });

export const clubPropType = shape({
  id: string,
  label: string,
  type: string,
  active: bool,
  shotCount: number,
  averageDistanceM: number,
  maxDistanceM: number,
});

/** The size of the map, and the padding that keeps a shot clear of the panels on it. */
export const viewportPropType = shape({ width: number, height: number, padding: shape({}) });

/** The result of `useShotMeasure`. */
export const measurePropType = shape({
  step: oneOf(['ready', 'walking', 'landed', 'saved']),
  start: pointPropType,
  end: pointPropType,
});
