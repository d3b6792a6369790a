import { emailSignInSchema } from '@pipit/domain/accounts';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { EmailField, PasswordField } from '../../components/account/AccountFields.js';
import { LegalLinks } from '../../components/account/LegalLinks.js';
import { SignInHero } from '../../components/account/SignInHero.js';
import { SocialButtons } from '../../components/account/SocialButtons.js';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { useAuth } from '../../context/AuthContext.js';
import { Banner, Button, Column, Row, Screen, SPACING, Text } from '../../design-system/index.js';
import { useSocialProviders } from '../../hooks/account/useSocialProviders.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useServerConfig } from '../../hooks/useServerConfig.js';

const BANNERS_BY_END_REASON = {
  expired: {
    tone: 'warning',
    message: 'Please sign in again. Your scores are safe on this phone.',
  },
  accountDeleted: {
    tone: 'success',
    icon: 'checkmark-circle',
    message: 'Your account has been deleted.',
  },
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0 },
  form: { paddingHorizontal: SPACING.xl },
  // The link's touch area takes the place of the gaps around it.
  resetLink: { alignSelf: 'flex-end', marginVertical: -SPACING.md },
});

export function SignInScreen() {
  const navigation = useNavigation();
  const { signIn, store } = useAuth();
  const { hasPasswordReset } = useServerConfig();
  const providers = useSocialProviders();
  const banner = useStore(store, (state) => BANNERS_BY_END_REASON[state.endReason]);
  const form = useSchemaForm({
    schema: emailSignInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => signIn('/auth/email', credentials),
  });

  return (
    <Screen hasHeroHeader contentStyle={styles.content}>
      <SignInHero />
      <Column gap="sm" style={styles.form}>
        <Column gap="md">
          {banner && <Banner {...banner} />}
          <EmailField
            control={form.control}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField control={form.control} onSubmitEditing={form.submitForm} />
          <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
          {hasPasswordReset && (
            <Button
              label="Forgot password?"
              variant="link"
              isCompact
              style={styles.resetLink}
              onPress={() =>
                navigation.navigate('ResetRequest', { email: form.getValues('email') })
              }
            />
          )}
          <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />
        </Column>
        {providers.length > 0 && (
          <>
            <Text variant="supporting" color="textSecondary" align="center">
              or
            </Text>
            <SocialButtons
              providers={providers}
              onIdentity={(proof) => signIn('/auth/social', proof)}
            />
          </>
        )}
        <Row gap="xs" justify="center" canWrap>
          <Text variant="supporting" color="textSecondary">
            New to Pipit?
          </Text>
          <Button
            label="Create account"
            variant="link"
            isCompact
            onPress={() => navigation.navigate('Registration')}
          />
        </Row>
        {providers.length > 0 && <LegalLinks />}
      </Column>
    </Screen>
  );
}
