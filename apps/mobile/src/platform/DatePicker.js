import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import PropTypes from 'prop-types';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button, Sheet, useTheme } from '../design-system/index.js';

const pickerPropTypes = {
  mode: PropTypes.oneOf(['date', 'time']).isRequired,
  value: PropTypes.instanceOf(Date).isRequired,
  minimumDate: PropTypes.instanceOf(Date),
  maximumDate: PropTypes.instanceOf(Date),
  onConfirm: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};

/** The library's component reopens its dialog at `value` whenever a handler changes. This does not. */
function PickerDialog({ mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const getDates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));
  const handleConfirm = useEffectEvent((date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode,
      onValueChange: (event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

PickerDialog.propTypes = pickerPropTypes;

function PickerSheet({ title, mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const { colors, isDark } = useTheme();
  const [draftValue, setDraftValue] = useState(value);

  return (
    <Sheet title={title} onClose={onDismiss}>
      <DateTimePicker
        mode={mode}
        value={draftValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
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

PickerSheet.propTypes = { ...pickerPropTypes, title: PropTypes.string.isRequired };

/** Shows the system picker while mounted: a dialog on Android, and a sheet on iOS. */
export function DatePicker(props) {
  return Platform.OS === 'android' ? <PickerDialog {...props} /> : <PickerSheet {...props} />;
}
