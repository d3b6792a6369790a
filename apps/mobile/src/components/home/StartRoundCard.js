import PropTypes from 'prop-types';
import { View } from 'react-native';
import {
  Button,
  Card,
  Column,
  Landscape,
  SPACING,
  Text,
  useTheme,
} from '../../design-system/index.js';

export function StartRoundCard({ isFirstRound, onStart }) {
  const { colors, isDark } = useTheme();

  return (
    <Card isPadded={false}>
      <View style={{ backgroundColor: isDark ? colors.hero : colors.primaryMuted }}>
        <Landscape />
      </View>
      <Column gap="lg" style={{ padding: SPACING.lg }}>
        {isFirstRound && (
          <Column gap="xs">
            <Text variant="heading" role="heading" align="center">
              No rounds yet
            </Text>
            <Text color="textSecondary" align="center">
              Pick a course and Pipit keeps your distances and score, even with no signal.
            </Text>
          </Column>
        )}
        <Button label="Start round" onPress={onStart} />
      </Column>
    </Card>
  );
}

StartRoundCard.propTypes = {
  isFirstRound: PropTypes.bool.isRequired,
  onStart: PropTypes.func.isRequired,
};
