// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';

export function createId() {
  return createUuid();
}
