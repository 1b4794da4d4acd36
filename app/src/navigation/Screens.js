import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { watchAddress } from '../config/invitationLink';
import { takeOverPage } from '../config/servedPage';
import { palette } from '../constants/theme';
import { noteLink } from '../stores/invitationLink';
import { Background } from './Background';
import { Guard } from './Guard';
import { SCREENS } from './screenMap';

const Stack = createNativeStackNavigator();

watchAddress(noteLink);

const linking = {
  prefixes: ['ownersdirectory://'],
  getStateFromPath: (path, config) => getStateFromPath(noteLink(path) ? 'join' : path, config),
  config: {
    initialRouteName: 'Home',
    screens: Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
  },
};

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

const layout = ({ route, navigation, children }) => (
  <ErrorBoundary navigation={navigation}>
    <Guard access={SCREENS[route.name].access} navigation={navigation}>
      {children}
    </Guard>
  </ErrorBoundary>
);

/** Comes with the first screen, so that the server's page goes in the very same frame. */
const TakeOver = () => {
  useLayoutEffect(() => void takeOverPage(), []);
  return null;
};

export const Screens = () => {
  const { t } = useTranslation();
  const navigator = useNavigationContainerRef();
  const [drawn, setDrawn] = useState(false);
  const ready = () => requestAnimationFrame(() => setDrawn(true));
  return (
    <NavigationContainer ref={navigator} linking={linking} theme={theme} onReady={ready}>
      <Stack.Navigator screenLayout={layout} screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, { getComponent }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{ title: t(`titles.${name}`) }}
          />
        ))}
      </Stack.Navigator>
      <TakeOver />
      {drawn && <Background navigator={navigator} />}
    </NavigationContainer>
  );
};
