import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { watchAddress } from '../config/invitationLink';
import { takeOverPage } from '../config/servedPage';
import { serverAddress } from '../config/server';
import { palette } from '../constants/theme';
import { noteLink } from '../stores/invitationLink';
import { Background } from './Background';
import { DoubleTapGuard } from './DoubleTap';
import { Guard } from './Guard';
import { SCREENS } from './screenMap';
import { Stack } from './Stack';
import { TabTitle } from './TabTitle';

watchAddress(noteLink);

const STRAY_PERCENT = /%(?![\da-f]{2})/gi;

const linking = {
  prefixes: ['ownersdirectory://', serverAddress],
  getStateFromPath: (path, config) =>
    getStateFromPath(noteLink(path) ? 'join' : path.replace(STRAY_PERCENT, ''), config),
  config: {
    initialRouteName: 'Home',
    screens: Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
  },
};

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

const layout = ({ route, navigation, children }) => (
  <DoubleTapGuard>
    <TabTitle route={route} />
    <ErrorBoundary navigation={navigation}>
      <Guard access={SCREENS[route.name].access} navigation={navigation}>
        {children}
      </Guard>
    </ErrorBoundary>
  </DoubleTapGuard>
);

/** Comes with the first screen, so that the server's page goes in the very same frame. */
const TakeOver = () => {
  useLayoutEffect(() => void takeOverPage(), []);
  return null;
};

export const Screens = () => {
  const navigator = useNavigationContainerRef();
  const [drawn, setDrawn] = useState(false);
  const ready = () => requestAnimationFrame(() => setDrawn(true));
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={ready}
    >
      <Stack.Navigator screenLayout={layout} screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, { getComponent }]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      <TakeOver />
      {drawn && <Background navigator={navigator} />}
    </NavigationContainer>
  );
};
