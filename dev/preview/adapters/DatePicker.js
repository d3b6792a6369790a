import { Button, FONTS, Sheet, useTheme } from '@pipit/mobile/src/design-system/index.js';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import PropTypes from 'prop-types';
import { useRef } from 'react';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DatePicker({ title, mode, value, onConfirm, onDismiss, ...limits }) {
  const { isDark } = useTheme();
  const inputRef = useRef(null);
  const formatValue = (date) => date && format(date, PATTERNS[mode]);

  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={`${title} picker`}
        defaultValue={formatValue(value)}
        min={formatValue(limits.minimumDate)}
        max={formatValue(limits.maximumDate)}
        style={{
          padding: 14,
          font: `18px ${FONTS.medium}`,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
      <Button
        label="Done"
        onPress={() =>
          inputRef.current.reportValidity() &&
          onConfirm(parse(inputRef.current.value, PATTERNS[mode], value))
        }
      />
    </Sheet>
  );
}

DatePicker.propTypes = {
  title: PropTypes.string,
  mode: PropTypes.string,
  value: PropTypes.instanceOf(Date),
  onConfirm: PropTypes.func,
  onDismiss: PropTypes.func,
};
