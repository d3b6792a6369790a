import { useState } from 'react';
import {
  Card,
  Column,
  createStyleHook,
  Figure,
  Icon,
  RADII,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../design-system/index.js';
import { useUser } from '../../hooks/useUser.js';
import { formatHandicap } from '../../utils/handicapText.js';
import { Avatar } from '../common/Avatar.js';
import { HandicapSheet } from '../roundSetup/HandicapSheet.js';
import { NameSheet } from './NameSheet.js';

const useStyles = createStyleHook(({ colors }) => ({
  handicap: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.heroRaised,
  },
  handicapLabel: { flex: 1 },
  name: { paddingRight: SPACING.md },
}));

/** The user's name and handicap. Each opens its editor. */
export function ProfileCard() {
  const styles = useStyles();
  const { displayName, email, handicap } = useUser();
  const [editedField, setEditedField] = useState(null);
  const closeSheet = () => setEditedField(null);

  return (
    <Card isHero gap="md">
      <Touchable aria-label={`Name, ${displayName}`} onPress={() => setEditedField('name')}>
        <Row gap="md" style={styles.name}>
          <Avatar name={displayName} size={56} isHighlighted />
          <Column isFlexible>
            <Text variant="heading" color="onHero" numberOfLines={2}>
              {displayName}
            </Text>
            {email && (
              <Text variant="supporting" color="onHeroSecondary" numberOfLines={1}>
                {email}
              </Text>
            )}
          </Column>
          <Icon name="pencil" size={18} color="onHeroSecondary" />
        </Row>
      </Touchable>
      <Touchable
        aria-label={`Handicap, ${formatHandicap(handicap) || 'not set'}`}
        onPress={() => setEditedField('handicap')}
      >
        <Row gap="sm" style={styles.handicap}>
          <Text variant="bodyStrong" color="onHero" style={styles.handicapLabel}>
            Handicap
          </Text>
          {handicap === null ? (
            <Text variant="bodyStrong" color="accent">
              Add
            </Text>
          ) : (
            <Figure size={30} color="accent">
              {formatHandicap(handicap)}
            </Figure>
          )}
          <Icon name="chevron-forward" size={18} color="onHeroSecondary" />
        </Row>
      </Touchable>
      {editedField === 'name' && <NameSheet onClose={closeSheet} />}
      {editedField === 'handicap' && <HandicapSheet onClose={closeSheet} />}
    </Card>
  );
}
