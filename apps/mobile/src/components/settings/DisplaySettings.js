import { useSession } from '../../context/AuthContext.js';
import { useThemePreference } from '../../context/ThemePreferenceContext.js';
import { Card, Field, SegmentedControl } from '../../design-system/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useUser } from '../../hooks/useUser.js';

const UNIT_OPTIONS = [
  { value: 'yd', label: 'Yards' },
  { value: 'm', label: 'Meters' },
];

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'sunlight', label: 'Sunlight' },
];

export function DisplaySettings() {
  const user = useUser();
  const { preference, setPreference } = useThemePreference();
  const profileUpdate = useAction(useSession().profileStore.updateProfile);

  return (
    <Card gap="md">
      <Field label="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={user.units}
          onChange={(units) => profileUpdate.run({ units })}
        />
      </Field>
      <Field label="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={preference}
          onChange={setPreference}
        />
      </Field>
    </Card>
  );
}
