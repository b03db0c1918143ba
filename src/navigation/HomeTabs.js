import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useUnreadThreadCount } from '../hooks/messages/useUnreadThreadCount.js';
import { useSession } from '../hooks/useSession.js';
import { ThreadsScreen } from '../screens/messages/ThreadsScreen.js';
import { PropertiesScreen } from '../screens/properties/PropertiesScreen.js';
import { ReportsScreen } from '../screens/reports/ReportsScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { HostViewingsScreen } from '../screens/viewings/HostViewingsScreen.js';
import { TenantViewingsScreen } from '../screens/viewings/TenantViewingsScreen.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

export function HomeTabs() {
  const { role } = useSession();
  const unreadThreadCount = useUnreadThreadCount();

  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {role === 'landlord' ? (
        <Tabs.Group navigationKey="landlord">
          <Tabs.Screen name="Properties" component={PropertiesScreen} />
          <Tabs.Screen name="Viewings" component={HostViewingsScreen} />
        </Tabs.Group>
      ) : (
        <Tabs.Group navigationKey="tenant">
          <Tabs.Screen name="Viewings" component={TenantViewingsScreen} />
          <Tabs.Screen name="Reports" component={ReportsScreen} />
        </Tabs.Group>
      )}
      <Tabs.Screen
        name="Messages"
        component={ThreadsScreen}
        options={{ tabBarBadge: unreadThreadCount }}
      />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
