import PropTypes from 'prop-types';

const { arrayOf, bool, func, number, shape, string } = PropTypes;

export const errorPropType = shape({ code: string });

export const queryPropType = shape({
  data: PropTypes.oneOfType([PropTypes.object, PropTypes.array]),
  error: errorPropType,
  dataUpdatedAt: number,
  refetch: func,
});

export const holePropType = shape({ number, par: number, strokeIndex: number });

export const coursePropType = shape({
  id: string,
  name: string,
  hasMap: bool,
  holes: arrayOf(holePropType),
});

export const roundPropType = shape({
  id: string,
  courseName: string,
  status: string,
  holes: arrayOf(holePropType),
});

export const cardPropType = shape({
  playingHandicap: number,
  holes: arrayOf(holePropType),
  totals: shape({}),
});

export const playerPropType = shape({ guestId: string, name: string, card: cardPropType });

export const holeLayoutPropType = shape({
  hole: holePropType,
  teeSet: string,
  isCompetitionMode: bool,
});

export const cameraPropType = shape({
  headingDeg: number,
  metersPerPoint: number,
  width: number,
  height: number,
});

export const guestPropType = shape({ id: string, displayName: string, handicap: number });
