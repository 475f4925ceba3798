import { useNavigation } from '@react-navigation/native';
import { useAuth } from '../context/AuthContext.js';

/** Returns `openScreen(name, params)`. A guest signs in first, and then arrives at that screen. */
export function useOpenAfterSignIn() {
  const navigation = useNavigation();
  const { user } = useAuth();
  return (name, params) =>
    user
      ? navigation.navigate(name, params)
      : navigation.navigate('SignIn', { next: name, ...params });
}
