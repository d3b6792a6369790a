import PropTypes from 'prop-types';

export const optionValuePropType = PropTypes.oneOfType([
  PropTypes.string,
  PropTypes.number,
  PropTypes.bool,
]);

export const optionsPropType = PropTypes.arrayOf(
  PropTypes.shape({ value: optionValuePropType, label: PropTypes.string.isRequired }),
);
