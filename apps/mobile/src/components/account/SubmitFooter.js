import PropTypes from 'prop-types';
import { Button, Column } from '../../design-system/index.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { errorPropType } from '../propTypes.js';
import { ACCOUNT_ERROR_MESSAGES } from './accountText.js';

/** A screen's footer with the submit button of `form` and its error, both above the keyboard. */
export function SubmitFooter({ form, label, messages }) {
  return (
    <Column gap="sm" isFlexible>
      <ErrorBanner error={form.submitError} messages={{ ...ACCOUNT_ERROR_MESSAGES, ...messages }} />
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Column>
  );
}

SubmitFooter.propTypes = {
  form: PropTypes.shape({
    submitError: errorPropType,
    isSubmitting: PropTypes.bool,
    submitForm: PropTypes.func,
  }).isRequired,
  label: PropTypes.string.isRequired,
  messages: PropTypes.objectOf(PropTypes.string),
};
