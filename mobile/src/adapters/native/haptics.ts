import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '../haptics';

export const haptics: Haptics = {
  playFeedback(feedback) {
    switch (feedback) {
      case 'lock':
        return impactAsync(ImpactFeedbackStyle.Heavy);
      case 'unlock':
        return notificationAsync(NotificationFeedbackType.Success);
      case 'rejection':
        return notificationAsync(NotificationFeedbackType.Error);
    }
  },
};
