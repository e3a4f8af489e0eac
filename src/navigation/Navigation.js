import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { colors } from '../theme';
import { addresses } from './addresses';
import { ROUTES, TABS } from './routes';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.surface },
};
const OWN_HEADERS = { headerShown: false };
const OWN_TITLES = { enabled: false };

const renderStack = (screens) => (
  <Stack.Navigator screenOptions={OWN_HEADERS}>
    {screens.map((name) => (
      <Stack.Screen key={name} name={name} getComponent={() => ROUTES[name].load().default} />
    ))}
  </Stack.Navigator>
);

export default function Navigation() {
  return (
    <NavigationContainer
      theme={THEME}
      linking={Platform.OS === 'web' ? addresses : undefined}
      documentTitle={OWN_TITLES}
    >
      <Tabs.Navigator
        screenOptions={OWN_HEADERS}
        backBehavior="fullHistory"
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name, screens }) => (
          <Tabs.Screen key={name} name={name}>
            {() => renderStack(screens)}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
