import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

export const haptics = {
  playThreshold: () => trigger(HapticFeedbackTypes.impactLight),
  playAction: () => trigger(HapticFeedbackTypes.impactMedium),
};
