import { useNavigation } from '@react-navigation/native';
import { MessageScreen } from '../common/MessageScreen.js';

/** Takes the place of a form that an account can't submit while its deletion is requested. */
export function DeletionPendingScreen({ screenTitle }) {
  const navigation = useNavigation();
  return (
    <MessageScreen
      screenTitle={screenTitle}
      icon="hourglass-outline"
      tone="warning"
      title="You can't take on new jobs"
      text="You've asked us to delete your data."
      action={{ label: 'See your request', onPress: () => navigation.navigate('DeletionRequest') }}
    />
  );
}
