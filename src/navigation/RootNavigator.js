import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useEmailVerificationRefresh } from '../hooks/users/useEmailVerificationRefresh.js';
import { useSession } from '../hooks/useSession.js';
import { LaunchScreen } from '../screens/startup/LaunchScreen.js';
import { colors } from '../theme/index.js';
import { ROUTES_BY_STAGE } from './routes/index.js';
import { useInviteLinkNavigation } from './useInviteLinkNavigation.js';
import { useReminderNavigation } from './useReminderNavigation.js';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

function getStage({ status, profileQuery, profile, role }) {
  if (status === 'signedOut') return 'signedOut';
  if (profileQuery.status !== 'ready' || profile?.deletionRequestedAt) return null;
  return role ? 'home' : 'pickingRole';
}

function StageNavigator({ stage }) {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const linkOptions = { navigationRef, stage: isReady ? stage : null };
  useInviteLinkNavigation(linkOptions);
  useReminderNavigation(linkOptions);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {ROUTES_BY_STAGE[stage].map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const session = useSession();
  const stage = getStage(session);
  useEmailVerificationRefresh();

  // The key discards the whole stack, so no screen outlives the user or stage it was opened for.
  return stage ? (
    <StageNavigator key={`${stage}:${session.userId}`} stage={stage} />
  ) : (
    <LaunchScreen />
  );
}
