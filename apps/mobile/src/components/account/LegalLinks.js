import { useNavigation } from '@react-navigation/native';
import { Button, Column, Row, Text } from '../../design-system/index.js';

export function LegalLinks() {
  const navigation = useNavigation();

  return (
    <Column>
      <Text variant="supporting" color="textSecondary" align="center">
        By continuing, you agree to Pipit&apos;s terms.
      </Text>
      <Row gap="xl" justify="center">
        <Button
          label="Terms of use"
          variant="link"
          isCompact
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          label="Privacy policy"
          variant="link"
          isCompact
          onPress={() => navigation.navigate('Privacy')}
        />
      </Row>
    </Column>
  );
}
