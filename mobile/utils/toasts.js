import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function showToast({
  title,
  text,
  icon = 'checkmark-circle-outline',
  tone = 'onDark',
  onPress,
}) {
  AccessibilityInfo.announceForAccessibility([title, text].filter(Boolean).join('. '));
  Toast.show({
    text1: title,
    text2: text,
    props: { icon, tone },
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

export const showErrorToast = (error) =>
  showToast({
    title: "That didn't work",
    text: error.message,
    icon: 'alert-circle-outline',
    tone: 'danger',
  });

export const hideToast = () => Toast.hide();
