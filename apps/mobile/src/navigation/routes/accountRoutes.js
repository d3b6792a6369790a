import { RegistrationScreen } from '../../screens/account/RegistrationScreen.js';
import { SignInScreen } from '../../screens/account/SignInScreen.js';
import { SettingsScreen } from '../../screens/settings/SettingsScreen.js';

export const SIGNED_OUT_ROUTES = {
  SignIn: { component: SignInScreen },
  Registration: { component: RegistrationScreen },
};

export const SETTINGS_TAB_ROUTES = {
  Settings: { component: SettingsScreen },
};
