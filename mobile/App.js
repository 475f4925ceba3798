import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/common/ToastHost.js';
import { AuthProvider } from './context/AuthContext.js';
import { ServicesProvider } from './context/ServicesContext.js';
import { SessionProviders } from './context/SessionProviders.js';
import { SuccessProvider } from './context/SuccessContext.js';
import { AppNavigator } from './navigation/AppNavigator.js';

const FONTS = { Figtree_500Medium, Figtree_700Bold, Figtree_800ExtraBold, ...Ionicons.font };

export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesProvider services={services}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <SuccessProvider>
          <AuthProvider>
            <SessionProviders>
              <AppNavigator />
            </SessionProviders>
          </AuthProvider>
        </SuccessProvider>
        <ToastHost />
      </SafeAreaProvider>
    </ServicesProvider>
  );
}
