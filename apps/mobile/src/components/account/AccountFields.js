import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@pipit/domain/accounts';
import { FormTextField } from '../../design-system/index.js';

// Each field takes the props of `FormTextField`.

export function NameField(props) {
  return (
    <FormTextField
      name="displayName"
      label="Name"
      hint="Shown on leaderboards and in event chat."
      errorMessage="Enter your name."
      autoCapitalize="words"
      autoComplete="name"
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <FormTextField
      name="email"
      label="Email"
      errorMessage="Enter a valid email address."
      placeholder="you@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props) {
  return (
    <FormTextField
      name="password"
      label="Password"
      errorMessage="Enter your password."
      isPassword
      autoComplete="current-password"
      enterKeyHint="go"
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  return (
    <PasswordField
      name="newPassword"
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      errorMessage={`Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`}
      autoComplete="new-password"
      {...props}
    />
  );
}
