import { createRange } from '@pipit/domain/common';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useTheme } from '../theming.js';
import { RADII, SPACING } from '../tokens.js';
import { Column, Row } from './Layout.js';
import { ListGroup } from './ListGroup.js';

/** A placeholder block for content that is loading. */
export function Skeleton({ width = '100%', height = 14, radius = RADII.badge }) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }} />
  );
}

Skeleton.propTypes = {
  width: PropTypes.oneOfType([PropTypes.number, PropTypes.string]),
  height: PropTypes.number,
  radius: PropTypes.number,
};

export function ListSkeleton({ rowCount = 3, leadingWidth = 36, leadingHeight = 36 }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListGroup>
        {createRange(1, rowCount).map((rowNumber) => (
          <Row
            key={rowNumber}
            gap="md"
            style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}
          >
            <Skeleton width={leadingWidth} height={leadingHeight} />
            <Column gap="sm" isFlexible>
              <Skeleton width={rowNumber % 2 ? '62%' : '48%'} />
              <Skeleton width="36%" height={11} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

ListSkeleton.propTypes = {
  rowCount: PropTypes.number,
  leadingWidth: PropTypes.number,
  leadingHeight: PropTypes.number,
};
