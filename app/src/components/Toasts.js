import { useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { corners, palette, space } from '../constants/theme';
import { Announced } from './Announced';

const config = {
  success: ({ text1 }) =>
    text1 ? (
      <View style={styles.toast}>
        <Announced size="body" color={palette.white}>
          {text1}
        </Announced>
      </View>
    ) : null,
};

export const showToast = (text1) => Toast.show({ text1 });

// The library follows the keyboard on iOS alone.
const useAndroidKeyboardHeight = () => {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setHeight(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
};

/** At the foot of the screen: the library's usual place would cover the header. */
export const Toasts = () => (
  <Toast
    config={config}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + useAndroidKeyboardHeight() + space.large}
  />
);

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: space.medium,
    paddingVertical: 12,
    paddingHorizontal: space.medium,
    borderRadius: corners.control,
    backgroundColor: palette.charcoalPressed,
  },
});
