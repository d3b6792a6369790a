import { Platform } from 'react-native';
import { FormTextField } from '../../design-system/index.js';

/** A form field for `handicapTextSchema`. Its keyboard has the plus sign and the decimal point. */
export function HandicapField(props) {
  return (
    <FormTextField
      name="handicap"
      label="Handicap (optional)"
      hint="From +10 to 54. Leave it empty to play off scratch."
      errorMessage="Enter a handicap from +10 to 54, such as 12.4."
      keyboardType={Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' })}
      autoComplete="off"
      maxLength={5}
      {...props}
    />
  );
}
