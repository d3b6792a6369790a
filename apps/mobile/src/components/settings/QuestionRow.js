import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, ListRow, SPACING, Text } from '../../design-system/index.js';

const styles = StyleSheet.create({
  answer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

export function QuestionRow({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </>
  );
}

QuestionRow.propTypes = {
  question: PropTypes.string.isRequired,
  answer: PropTypes.string.isRequired,
};
