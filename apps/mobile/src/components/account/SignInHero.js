import { useWindowDimensions, View } from 'react-native';
import {
  Column,
  createStyleHook,
  Figure,
  Landscape,
  Row,
  SPACING,
  Text,
} from '../../design-system/index.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { MascotBadge } from './MascotBadge.js';

const MIN_WINDOW_HEIGHT_FOR_LANDSCAPE = 800;

const useStyles = createStyleHook(({ colors }) => ({
  hero: { backgroundColor: colors.hero },
  compactHero: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  // The text reaches into the landscape's sky, and stays above its hills at any text size.
  wordmark: { paddingLeft: SPACING.xl, paddingTop: SPACING.sm, marginBottom: -72, zIndex: 1 },
}));

/** The name and the mascot. On a short screen or with the keyboard open, it leaves room for the form. */
export function SignInHero() {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isCompact = useIsKeyboardVisible() || height < MIN_WINDOW_HEIGHT_FOR_LANDSCAPE;

  const wordmark = (
    <Column style={!isCompact && styles.wordmark}>
      <Figure size={isCompact ? 36 : 56} color="onHero" role="heading">
        Pipit
      </Figure>
      <Text
        variant={isCompact ? 'supporting' : 'body'}
        color="onHeroSecondary"
        maxFontSizeMultiplier={1.3}
      >
        {'Know the distance.\nKeep the score.'}
      </Text>
    </Column>
  );

  return isCompact ? (
    <Row justify="space-between" style={[styles.hero, styles.compactHero]}>
      {wordmark}
      <MascotBadge />
    </Row>
  ) : (
    <View style={styles.hero}>
      {wordmark}
      <Landscape />
    </View>
  );
}
