export const PROVIDER_LABELS = { apple: 'Apple', google: 'Google' };

export const ACCOUNT_ERROR_MESSAGES = {
  IDENTITY_PROVIDER_UNAVAILABLE: "We can't check that sign-in right now. Try again in a moment.",
  IDENTITY_TAKEN: 'That sign-in already belongs to another Pipit account.',
  INVALID_ID_TOKEN: "We couldn't confirm that sign-in. Please try again.",
  INVALID_RESET_CODE: 'That code is wrong or has expired. Check it, or send a new one.',
  LAST_SIGN_IN_METHOD: 'This is your only way to sign in. Link another one first.',
  LINK_REQUIRED:
    'That email already has a Pipit account. Sign in with your password, then link it in Settings.',
  PLAY_SERVICES_NOT_AVAILABLE: 'Signing in with Google needs Google Play services on this phone.',
  PROVIDER_ALREADY_LINKED: 'A different account is already linked. Unlink it first.',
  WRONG_IDENTITY: "That isn't the account you linked to Pipit.",
  WRONG_PASSWORD: "That isn't your current password.",
};
