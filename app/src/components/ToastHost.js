import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useEffect } from 'react';
import { useKeyboardHeight } from '../config/keyboard';
import { corners, palette, space } from '../constants/theme';
import { useToast } from '../stores/toast';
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

/** At the foot of the screen: the library's usual place would cover the header. */
export const ToastHost = () => {
  useEffect(() => {
    const show = ({ text }) => text && Toast.show({ text1: text });
    // A toast may have been asked for while this file was still loading.
    show(useToast.getState());
    return useToast.subscribe(show);
  }, []);
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + useKeyboardHeight() + space.large}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: space.medium,
    paddingVertical: 12,
    paddingHorizontal: space.medium,
    borderRadius: corners.control,
    backgroundColor: palette.charcoalPressed,
  },
});
