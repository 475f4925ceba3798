import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const playSuccessHaptic = () => notificationAsync(NotificationFeedbackType.Success);
