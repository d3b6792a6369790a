import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  createStyleHook,
  RADII,
  SPACING,
  Text,
  TOUCH_SIZE,
  Touchable,
} from '../../design-system/index.js';
import { formatCount } from '../../utils/format.js';
import { phasePropType } from './propTypes.js';
import { PHASE_LABELS } from './swingText.js';

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  bar: { borderBottomWidth: borderWidth, borderBottomColor: colors.border },
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  tab: {
    flexGrow: 1,
    minWidth: 44,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: 0,
    height: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  issueDot: {
    position: 'absolute',
    top: SPACING.xs,
    width: 6,
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.warning,
  },
}));

function describeTab({ name, issues }) {
  return issues.length > 0
    ? `${PHASE_LABELS[name]}, ${formatCount(issues.length, 'thing')} to work on`
    : PHASE_LABELS[name];
}

/** A tab for each phase, with a dot on those that have an improvement point. */
export function PhaseTabs({ phases, selectedIndex, onSelect }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [contentWidth, setContentWidth] = useState(0);
  // Large text makes the tabs wider than the screen.
  const overflowWidth = Math.max(0, contentWidth - useWindowDimensions().width);
  const scrollX = (overflowWidth * selectedIndex) / (phases.length - 1);

  useEffect(() => {
    scrollRef.current.scrollTo({ x: scrollX, animated: false });
  }, [scrollX]);

  return (
    <View role="tablist" aria-label="Swing phases" style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        {phases.map((phase, index) => (
          <Touchable
            key={phase.name}
            role="tab"
            aria-label={describeTab(phase)}
            aria-selected={index === selectedIndex}
            style={styles.tab}
            onPress={() => onSelect(index)}
          >
            {phase.issues.length > 0 && <View style={styles.issueDot} />}
            <Text variant="label" color={index === selectedIndex ? 'primary' : 'textSecondary'}>
              {PHASE_LABELS[phase.name]}
            </Text>
            {index === selectedIndex && <View style={styles.underline} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

PhaseTabs.propTypes = {
  phases: PropTypes.arrayOf(phasePropType).isRequired,
  selectedIndex: PropTypes.number.isRequired,
  onSelect: PropTypes.func.isRequired,
};
