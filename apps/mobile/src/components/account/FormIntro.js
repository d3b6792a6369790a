import PropTypes from 'prop-types';
import { Column, Text } from '../../design-system/index.js';

export function FormIntro({ title, message }) {
  return (
    <Column gap="xs">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

FormIntro.propTypes = { title: PropTypes.string.isRequired, message: PropTypes.string.isRequired };
