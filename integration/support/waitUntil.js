import { waitFor } from '@testing-library/react-native';

// Retries `callback` until it neither throws nor rejects.
export function waitUntil(callback) {
  return waitFor(callback, { timeout: 20_000 });
}
