import { View } from 'react-native';
import { createStyleHook, Figure, Landscape, SPACING, Text } from '../../design-system/index.js';

const useStyles = createStyleHook(({ colors }) => ({
  hero: { backgroundColor: colors.hero, paddingTop: 56 },
  wordmark: { position: 'absolute', left: SPACING.xl, top: SPACING.md },
}));

export function SignInHero() {
  const styles = useStyles();

  return (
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
  );
}
