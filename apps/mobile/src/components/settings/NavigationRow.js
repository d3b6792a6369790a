import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { ListRow } from '../../design-system/index.js';

/** A `ListRow` that opens the screen `routeName`. */
export function NavigationRow({ routeName, ...props }) {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(routeName)} {...props} />;
}

NavigationRow.propTypes = { routeName: PropTypes.string.isRequired };
