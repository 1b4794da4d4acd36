// In a browser the native stack only shows and hides screens, but brings 30 KB of headers and
// animations that this app does not use. This navigator does the same with the same router.
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

const StackNavigator = (props) => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, at) => {
        const covered = at !== state.index;
        return (
          <View
            key={key}
            aria-hidden={covered}
            style={[StyleSheet.absoluteFill, covered && styles.covered]}
          >
            {descriptors[key].render()}
          </View>
        );
      })}
    </NavigationContent>
  );
};

export const Stack = createNavigatorFactory(StackNavigator)();

// A covered screen keeps its size. Out of the layout, its list would lose its place.
const styles = StyleSheet.create({ covered: { visibility: 'hidden' } });
