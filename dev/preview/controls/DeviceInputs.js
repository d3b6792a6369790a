import PropTypes from 'prop-types';
import { useStore } from 'zustand';
import { deviceStore } from '../deviceStore.js';

/** A checkbox for the boolean `field` of the device state. */
export function DeviceSwitch({ label, field }) {
  const isOn = useStore(deviceStore, (state) => state[field]);

  return (
    <label htmlFor={field}>
      {label}
      <input
        id={field}
        type="checkbox"
        checked={isOn}
        onChange={() => deviceStore.setState({ [field]: !isOn })}
      />
    </label>
  );
}

DeviceSwitch.propTypes = { label: PropTypes.string.isRequired, field: PropTypes.string.isRequired };

/** A menu for `field` of the device state. A permission changes in Settings, with the app in the background. */
export function DeviceSelect({ label, field, values, isPermission = false }) {
  const value = useStore(deviceStore, (state) => state[field]);

  const handleChange = ({ target }) => {
    deviceStore.setState({ [field]: values[target.selectedIndex], isSettingsOpen: isPermission });
    deviceStore.setState({ isSettingsOpen: false });
  };

  return (
    <label htmlFor={field}>
      {label}
      <select id={field} value={value} onChange={handleChange}>
        {values.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

DeviceSelect.propTypes = {
  label: PropTypes.string.isRequired,
  field: PropTypes.string.isRequired,
  values: PropTypes.arrayOf(PropTypes.node).isRequired,
  isPermission: PropTypes.bool,
};
