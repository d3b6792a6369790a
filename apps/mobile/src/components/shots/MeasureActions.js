import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, createStyleHook, Row, SPACING, Text } from '../../design-system/index.js';
import { useLocation } from '../../hooks/useLocation.js';
import { ClubPicker } from './ClubPicker.js';
import { measurePropType } from './propTypes.js';

const useStyles = createStyleHook(({ colors }) => ({
  bar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, backgroundColor: colors.hero },
  clubForm: { maxHeight: '60%', backgroundColor: colors.background },
}));

function ClubForm({ measure }) {
  const [clubId, setClubId] = useState(null);

  return (
    <>
      <Text variant="section" role="heading">
        Which club did you hit?
      </Text>
      <ScrollView alwaysBounceVertical={false}>
        <ClubPicker clubId={clubId} onChange={setClubId} />
      </ScrollView>
      <Row gap="sm">
        <Button
          label="Undo"
          icon="arrow-undo-outline"
          variant="secondary"
          onPress={measure.clearLanding}
        />
        <Button label="Save shot" isFlexible onPress={() => measure.saveShot(clubId)} />
      </Row>
    </>
  );
}

ClubForm.propTypes = { measure: measurePropType.isRequired };

function MarkButtons({ measure: { step, markStart, markLanding, discardShot } }) {
  const navigation = useNavigation();
  const hasPosition = useLocation((state) => state.position !== null);
  const markProps = {
    ready: { label: 'Mark start', icon: 'locate', onPress: markStart },
    walking: { label: 'Mark landing', icon: 'flag', onPress: markLanding },
    saved: { label: 'Next shot from here', onPress: markStart },
  }[step];

  return (
    <Row gap="sm" align="stretch">
      {step === 'walking' && <Button label="Start over" variant="hero" onPress={discardShot} />}
      {step === 'saved' && (
        <Button label="Done" icon="checkmark" variant="hero" onPress={() => navigation.goBack()} />
      )}
      <Button {...markProps} variant="accent" isFlexible isDisabled={!hasPosition} />
    </Row>
  );
}

MarkButtons.propTypes = { measure: measurePropType.isRequired };

/** The bar below the map: the buttons that mark a shot, or the choice of club once it has landed. */
export function MeasureActions({ measure }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const hasLanded = measure.step === 'landed';

  return (
    <Column gap="sm" style={[styles.bar, hasLanded && styles.clubForm, { paddingBottom }]}>
      {hasLanded ? <ClubForm measure={measure} /> : <MarkButtons measure={measure} />}
    </Column>
  );
}

MeasureActions.propTypes = { measure: measurePropType.isRequired };
