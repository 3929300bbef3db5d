import { Children, Fragment } from 'react';
import { View } from 'react-native';

// Like the real shimmer, this reads the elements' props and never renders the
// elements: a custom component is a leaf, whatever it would have rendered.
function renderPlaceholders(children, backgroundColor) {
  return Children.map(children, child => {
    if (!child) {
      return null;
    }
    const { children: nestedChildren, style } = child.props;
    if (child.type === Fragment) {
      return renderPlaceholders(nestedChildren, backgroundColor);
    }
    if (!nestedChildren || typeof nestedChildren === 'string') {
      return <View style={[style, { backgroundColor }]} />;
    }
    return (
      <View style={style}>
        {renderPlaceholders(nestedChildren, backgroundColor)}
      </View>
    );
  });
}

export function FakeShimmer({ backgroundColor, children }) {
  return <View>{renderPlaceholders(children, backgroundColor)}</View>;
}
