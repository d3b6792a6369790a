import PropTypes from 'prop-types';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { optionsPropType, optionValuePropType } from '../optionsPropType.js';
import { createStyleHook } from '../theming.js';
import { RADII, SPACING } from '../tokens.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { ListGroup } from './ListGroup.js';
import { ListRow } from './ListRow.js';
import { Text } from './Text.js';

const useStyles = createStyleHook(({ colors, isDark }) => ({
  container: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '88%',
    backgroundColor: isDark ? colors.surface : colors.background,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingTop: SPACING.sm },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
}));

/** A bottom sheet, open while mounted. iOS presents one at a time, so close it before opening another. */
export function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={styles.sheet}>
          <Row align="flex-start" style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <Button label="Close" icon="close" variant="plain" isIconOnly onPress={onClose} />
          </Row>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
            ]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

Sheet.propTypes = {
  title: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

/** A sheet's `message`, and a button for each of `choices`, `{ value, label, variant? }`. */
export function ChoiceList({ message, choices, onChoose }) {
  return (
    <>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      <Column gap="sm">
        {choices.map(({ value, label, variant = 'secondary' }) => (
          <Button key={label} label={label} variant={variant} onPress={() => onChoose(value)} />
        ))}
      </Column>
    </>
  );
}

ChoiceList.propTypes = {
  message: PropTypes.string,
  choices: optionsPropType.isRequired,
  onChoose: PropTypes.func.isRequired,
};

/** A question that takes the props of `ChoiceList`. Dismissal chooses null. */
export function ChoiceSheet({ title, onChoose, ...props }) {
  return (
    <Sheet title={title} onClose={() => onChoose(null)}>
      <ChoiceList onChoose={onChoose} {...props} />
    </Sheet>
  );
}

ChoiceSheet.propTypes = {
  title: PropTypes.string.isRequired,
  onChoose: PropTypes.func.isRequired,
};

/** A single choice among `options`, each `{ value, label, description? }`. Choosing closes it. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  const handleSelect = (option) => {
    onClose();
    onChange(option.value);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value && <Icon name="checkmark-circle" color="primary" />}
            onPress={() => handleSelect(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

OptionSheet.propTypes = {
  title: PropTypes.string.isRequired,
  options: optionsPropType.isRequired,
  value: optionValuePropType,
  onChange: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
