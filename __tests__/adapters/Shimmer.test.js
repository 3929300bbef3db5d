import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { Shimmer } from '../../src/adapters/Shimmer';

jest.useFakeTimers();

const styles = StyleSheet.create({ line: { width: 200, height: 16 } });

test('stretches the gradient over the placeholders', async () => {
  await render(
    <Shimmer backgroundColor="#1e293b" highlightColor="#334155">
      <View style={styles.line} />
    </Shimmer>,
  );

  await fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: styles.line },
  });

  const [gradient] = screen.container.queryAll(
    element => element.type === 'BVLinearGradient',
  );
  expect(gradient).toHaveStyle(StyleSheet.absoluteFill);
  expect(gradient.parent).toHaveStyle(StyleSheet.absoluteFill);
});
