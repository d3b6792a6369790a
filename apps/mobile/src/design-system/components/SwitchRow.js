import PropTypes from 'prop-types';
import { Platform, Pressable, Switch } from 'react-native';
import { useTheme } from '../theming.js';
import { ListRow } from './ListRow.js';

/** On iOS a white thumb sits inside a solid track. On Android a solid thumb overhangs a tinted one. */
function getSwitchColors({ primary, inputBorder }, isOn) {
  return Platform.select({
    ios: { trackColor: { false: inputBorder, true: primary }, ios_backgroundColor: inputBorder },
    default: {
      trackColor: { false: `${inputBorder}66`, true: `${primary}66` },
      thumbColor: isOn ? primary : inputBorder,
    },
  });
}

/** A list row with a switch. A touch anywhere on the row toggles it. */
export function SwitchRow({ title, isOn, isDisabled = false, onChange, ...props }) {
  const { colors } = useTheme();
  // `Switch` ignores `aria-label`, and on iOS aligns itself to the top of a row.
  const control = (
    <Switch
      accessibilityLabel={title}
      value={isOn}
      disabled={isDisabled}
      style={{ alignSelf: 'center' }}
      onValueChange={onChange}
      {...getSwitchColors(colors, isOn)}
    />
  );

  return (
    <Pressable accessible={false} disabled={isDisabled} onPress={() => onChange(!isOn)}>
      <ListRow title={title} trailing={control} {...props} />
    </Pressable>
  );
}

SwitchRow.propTypes = {
  title: PropTypes.string.isRequired,
  isOn: PropTypes.bool.isRequired,
  isDisabled: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};
