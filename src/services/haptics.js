import * as Haptics from 'expo-haptics';

export const haptics = {
  signalSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  signalError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  signalImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  signalSelection: () => Haptics.selectionAsync(),
};
