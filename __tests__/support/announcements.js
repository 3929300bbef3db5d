import { AccessibilityInfo } from 'react-native';

beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear();
});

/** Returns what the screen reader was asked to speak in the current test. */
export function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}
