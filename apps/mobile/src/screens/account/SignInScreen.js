import { emailSignInSchema } from '@pipit/domain/accounts';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { useAuth } from '../../context/AuthContext.js';
import {
  Banner,
  Button,
  Column,
  createStyleHook,
  Figure,
  FormTextField,
  Landscape,
  Row,
  Screen,
  SPACING,
  Text,
} from '../../design-system/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const useStyles = createStyleHook(({ colors }) => ({
  content: { paddingHorizontal: 0, paddingTop: 0 },
  hero: { backgroundColor: colors.hero, paddingTop: 56 },
  wordmark: { position: 'absolute', left: SPACING.xl, top: SPACING.md },
  form: { paddingHorizontal: SPACING.xl },
}));

export function SignInScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { signIn, store } = useAuth();
  const isExpired = useStore(store, (state) => state.endReason === 'expired');
  const form = useSchemaForm({
    schema: emailSignInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => signIn('/auth/email', credentials),
  });

  return (
    <Screen hasHeroHeader contentStyle={styles.content}>
      <View style={styles.hero}>
        <Landscape />
        <View style={styles.wordmark}>
          <Figure size={56} color="onHero" role="heading">
            Pipit
          </Figure>
          <Text color="onHeroSecondary" maxFontSizeMultiplier={1.3}>
            {'Know the distance.\nKeep the score.'}
          </Text>
        </View>
      </View>
      <Column gap="lg" style={styles.form}>
        {isExpired && (
          <Banner
            tone="warning"
            message="Please sign in again. Your scores are safe on this phone."
          />
        )}
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          errorMessage="Enter a valid email address."
          placeholder="you@example.com"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          errorMessage="Enter your password."
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
        <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
        <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />
        <Row gap="xs" justify="center">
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
      </Column>
    </Screen>
  );
}
