import PropTypes from 'prop-types';
import { createStyleHook } from '../theming.js';
import { RADII, SPACING, TYPOGRAPHY } from '../tokens.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

export const useFieldStyles = createStyleHook(({ colors, borderWidth }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: RADII.field,
    borderWidth,
  },
  focusedBox: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailingButton: { marginRight: -12 },
}));

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }) {
  return (
    <Column style={{ gap: 6 }}>
      {Boolean(label) && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text variant="supporting" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="supporting" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

Field.propTypes = {
  label: PropTypes.string,
  hint: PropTypes.string,
  error: PropTypes.string,
  children: PropTypes.node.isRequired,
};
