import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, useState } from 'react';
import { useAuth } from '../context/AuthContext.js';
import { useAccountSync } from '../hooks/account.js';
import { usePrefetchActiveJobs } from '../hooks/jobs.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { useLiveUpdates } from '../hooks/useLiveUpdates.js';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery.js';
import { colors } from '../styles/theme.js';
import { showToast } from '../utils/toasts.js';
import { clientStack } from './clientStack.js';
import { guestStack } from './guestStack.js';
import { buildLinking } from './linking.js';
import { notaryStack } from './notaryStack.js';

const STACKS = { guest: guestStack, client: clientStack, notary: notaryStack };
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const DOCUMENT_TITLE = { enabled: false };

const Stack = createNativeStackNavigator();

// Gives each job or notary its own screen instance, so that no state carries over between two.
const getScreenId = ({ params }) => params?.jobId ?? params?.notaryId;

function SessionEffects({ navigationRef }) {
  useAccountSync();
  useLiveUpdates();
  usePrefetchActiveJobs();
  useNotificationDelivery(navigationRef);
  return null;
}

export function AppNavigator() {
  const { user, entryRoutes } = useAuth();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const stack = STACKS[user?.role ?? 'guest'];
  const linking = useMemo(() => buildLinking(stack), [stack]);
  const availableRoutes = entryRoutes?.filter(({ name }) => name in stack);
  useAnnouncement(!useIsOnline() && "You're offline.");

  function handleReady() {
    setIsReady(true);
    hideSplashScreen();
    if (availableRoutes?.length < entryRoutes?.length) {
      showToast({
        icon: 'person-outline',
        title: `You're signed in as a ${user.role}`,
        text: 'Posting needs a client account, and making offers needs a notary account.',
      });
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      // Left undefined at launch, so that the link that opened the app applies.
      initialState={
        availableRoutes && { routes: [{ name: Object.keys(stack)[0] }, ...availableRoutes] }
      }
      onReady={handleReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(stack).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component} getId={getScreenId} />
        ))}
      </Stack.Navigator>
      {user && isReady && <SessionEffects navigationRef={navigationRef} />}
    </NavigationContainer>
  );
}
