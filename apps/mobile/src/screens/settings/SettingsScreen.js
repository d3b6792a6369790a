import { DisplaySettings } from '../../components/settings/DisplaySettings.js';
import { NavigationRow } from '../../components/settings/NavigationRow.js';
import { ProfileCard } from '../../components/settings/ProfileCard.js';
import { ListGroup, ListRow, Screen, Section, TabHeader } from '../../design-system/index.js';
import { useSignOut } from '../../hooks/account/useSignOut.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { useUser } from '../../hooks/useUser.js';

export function SettingsScreen() {
  const { hasPassword } = useUser();
  const unsyncedCount = useOutbox((state) => state.entries.length);
  const signOut = useSignOut();

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ProfileCard />
      <DisplaySettings />
      <Section title="Your game">
        <ListGroup>
          <NavigationRow routeName="ClubBag" icon="golf-outline" title="Club bag" />
          <NavigationRow routeName="Bookings" icon="calendar-outline" title="Tee times" />
          <NavigationRow routeName="Points" icon="ribbon-outline" title="Points" />
        </ListGroup>
      </Section>
      <Section title="Account">
        <ListGroup>
          <NavigationRow
            routeName="SyncStatus"
            icon="sync-outline"
            title="Sync"
            value={unsyncedCount === 0 ? 'Synced' : `${unsyncedCount} waiting`}
          />
          <NavigationRow routeName="LinkedAccounts" icon="link-outline" title="Linked accounts" />
          {hasPassword && (
            <NavigationRow routeName="PasswordChange" icon="key-outline" title="Change password" />
          )}
          <NavigationRow routeName="BlockedUsers" icon="ban-outline" title="Blocked users" />
          <NavigationRow routeName="DataExport" icon="download-outline" title="Export my data" />
        </ListGroup>
      </Section>
      <Section title="About Pipit">
        <ListGroup>
          <NavigationRow routeName="Help" icon="help-buoy-outline" title="Help and support" />
          <NavigationRow
            routeName="Privacy"
            icon="shield-checkmark-outline"
            title="Privacy policy"
          />
          <NavigationRow routeName="Terms" icon="document-text-outline" title="Terms of use" />
          <NavigationRow routeName="Credits" icon="heart-outline" title="Credits" />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow icon="log-out-outline" title="Sign out" trailing={false} onPress={signOut.run} />
        <NavigationRow
          routeName="AccountDeletion"
          icon="trash-outline"
          title="Delete account"
          isDestructive
        />
      </ListGroup>
    </Screen>
  );
}
