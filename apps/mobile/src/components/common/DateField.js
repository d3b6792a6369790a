import PropTypes from 'prop-types';
import { useState } from 'react';
import { usePlatform } from '../../context/PlatformContext.js';
import { SelectField } from '../../design-system/index.js';
import { formatDay, formatTime } from '../../utils/dates.js';

/** A field for the date or time of the Date `value`. `minimumDate` and `maximumDate` go to the picker. */
export function DateField({ label, mode = 'date', value, hint, error, onChange, ...pickerProps }) {
  const { DatePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);

  const handleConfirm = (date) => {
    setIsOpen(false);
    onChange(date);
  };

  return (
    <>
      <SelectField
        label={label}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        value={mode === 'date' ? formatDay(value) : formatTime(value)}
        hint={hint}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          mode={mode}
          value={value}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}

DateField.propTypes = {
  label: PropTypes.string.isRequired,
  mode: PropTypes.oneOf(['date', 'time']),
  value: PropTypes.instanceOf(Date).isRequired,
  hint: PropTypes.string,
  error: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
