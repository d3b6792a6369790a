import PropTypes from 'prop-types';

const { number, shape, string } = PropTypes;

export const bookingPropType = shape({
  id: string,
  courseName: string,
  teeTime: string,
  timeZone: string,
  players: number,
  status: string,
  pass: shape({ barcode: string, validUntil: string, checkedInAt: string, pointsAwarded: number }),
});
