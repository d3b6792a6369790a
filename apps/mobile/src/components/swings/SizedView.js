import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';

/** A `View` that shows `renderContent({ width, height })` once it is laid out, under `children`. */
export function SizedView({ renderContent, children, ...props }) {
  const [size, setSize] = useState(null);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  };

  return (
    <View onLayout={handleLayout} {...props}>
      {size && renderContent(size)}
      {children}
    </View>
  );
}

SizedView.propTypes = { renderContent: PropTypes.func.isRequired, children: PropTypes.node };
