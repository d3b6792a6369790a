import PropTypes from 'prop-types';

const { arrayOf, instanceOf, number, shape, string } = PropTypes;

export const trendPropType = arrayOf(
  shape({ roundId: string, startedAt: string, strokes: number, toPar: number }),
);

export const statsPropType = shape({ roundCount: number, holeCount: number, trend: trendPropType });

export const filterPropType = shape({
  period: string,
  customStart: instanceOf(Date),
  customEnd: instanceOf(Date),
});
