import { RegistrationScreen } from '../../screens/account/RegistrationScreen.js';
import { ResetCodeScreen } from '../../screens/account/ResetCodeScreen.js';
import { ResetRequestScreen } from '../../screens/account/ResetRequestScreen.js';
import { SignInScreen } from '../../screens/account/SignInScreen.js';
import { AccountDeletionScreen } from '../../screens/settings/AccountDeletionScreen.js';
import { BlockedUsersScreen } from '../../screens/settings/BlockedUsersScreen.js';
import { CreditsScreen } from '../../screens/settings/CreditsScreen.js';
import { DataExportScreen } from '../../screens/settings/DataExportScreen.js';
import { HelpScreen } from '../../screens/settings/HelpScreen.js';
import { LinkedAccountsScreen } from '../../screens/settings/LinkedAccountsScreen.js';
import { PasswordChangeScreen } from '../../screens/settings/PasswordChangeScreen.js';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen.js';
import { SettingsScreen } from '../../screens/settings/SettingsScreen.js';
import { TermsScreen } from '../../screens/settings/TermsScreen.js';

const LEGAL_ROUTES = {
  Privacy: { component: PrivacyScreen },
  Terms: { component: TermsScreen },
};

export const SIGNED_OUT_ROUTES = {
  SignIn: { component: SignInScreen },
  Registration: { component: RegistrationScreen },
  ResetRequest: { component: ResetRequestScreen },
  ResetCode: { component: ResetCodeScreen },
  ...LEGAL_ROUTES,
};

export const SETTINGS_TAB_ROUTES = {
  Settings: { component: SettingsScreen },
  LinkedAccounts: { component: LinkedAccountsScreen },
  PasswordChange: { component: PasswordChangeScreen },
  BlockedUsers: { component: BlockedUsersScreen },
  DataExport: { component: DataExportScreen },
  Help: { component: HelpScreen },
  Credits: { component: CreditsScreen },
  AccountDeletion: { component: AccountDeletionScreen },
  ...LEGAL_ROUTES,
};
