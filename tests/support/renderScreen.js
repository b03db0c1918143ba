import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../../src/components/common/ToastHost.js';
import { ServicesProvider } from '../../src/context/ServicesProvider.js';
import { createFakeServices } from './fakeServices.js';

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

/**
 * Renders a screen inside the app's providers, on a stack above an empty `Home` route.
 * @param {object} [options]
 * @param {object} [options.params] The route's parameters.
 * @param {object} [options.services] Fakes of the services that the screen's hooks use.
 * @param {object} [options.adapters]
 * @param {object|null} [options.user] Overrides the signed-in landlord; null is signed out.
 * @param {boolean} [options.isOnline]
 * @param {string[]} [options.routeNames] Empty routes that the screen can navigate to.
 */
export async function renderScreen(ScreenComponent, { params, routeNames = [], ...options } = {}) {
  const services = createFakeServices(options);
  const navigation = createNavigationContainerRef();
  const initialState = {
    index: 1,
    routes: [{ name: 'Home' }, { name: 'ScreenUnderTest', params }],
  };

  await renderAsync(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <NavigationContainer ref={navigation} initialState={initialState}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="ScreenUnderTest" component={ScreenComponent} />
              {['Home', ...routeNames].map((name) => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </ServicesProvider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  return { services, navigation };
}
