import DateTimePicker from '@react-native-community/datetimepicker';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button, Sheet, useTheme } from '../design-system/index.js';

/** Shows the system picker while mounted: a dialog on Android, and a sheet on iOS. */
export function DatePicker({ title, mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const { colors, isDark } = useTheme();
  const [draftValue, setDraftValue] = useState(value);
  const pickerProps = { mode, value: draftValue, minimumDate, maximumDate };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(event, date) => onConfirm(date)}
        onDismiss={onDismiss}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onDismiss}>
      <DateTimePicker
        {...pickerProps}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
        onValueChange={(event, date) => setDraftValue(date)}
      />
      <Button label="Done" onPress={() => onConfirm(draftValue)} />
    </Sheet>
  );
}

DatePicker.propTypes = {
  title: PropTypes.string.isRequired,
  mode: PropTypes.oneOf(['date', 'time']).isRequired,
  value: PropTypes.instanceOf(Date).isRequired,
  minimumDate: PropTypes.instanceOf(Date),
  maximumDate: PropTypes.instanceOf(Date),
  onConfirm: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};
