import { useNavigation } from '@react-navigation/native';
import { useApplication } from './useApplication';

/** Returns a function that pairs with validated `values` and shows the progress. */
export function useStartPairing() {
  const navigation = useNavigation();
  const { pair } = useApplication();

  return function startPairing(values) {
    // navigate() moves the focus synchronously, so a second press or camera
    // frame cannot submit the single-use token again before the next render.
    if (navigation.isFocused()) {
      pair(values);
      navigation.navigate('PairingProgress', { values });
    }
  };
}
