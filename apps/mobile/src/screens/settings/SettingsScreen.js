import { useSession } from '../../context/AuthContext.js';
import { useThemePreference } from '../../context/ThemePreferenceContext.js';
import {
  ListGroup,
  ListRow,
  Screen,
  Section,
  SegmentedControl,
  TabHeader,
} from '../../design-system/index.js';
import { useSignOut } from '../../hooks/account/useSignOut.js';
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

export function SettingsScreen() {
  const user = useUser();
  const { preference, setPreference } = useThemePreference();
  const profileUpdate = useAction(useSession().profileStore.updateProfile);
  const signOut = useSignOut();

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <Section title="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={user.units}
          onChange={(units) => profileUpdate.run({ units })}
        />
      </Section>
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={preference}
          onChange={setPreference}
        />
      </Section>
      <ListGroup>
        <ListRow icon="log-out-outline" title="Sign out" onPress={signOut.run} />
      </ListGroup>
    </Screen>
  );
}
