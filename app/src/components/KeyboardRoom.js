import { KeyboardAvoidingView, Platform } from 'react-native';

/**
 * A whole screen. iOS makes room for the keyboard inside a scroll view; Android needs it made here.
 */
export const KeyboardRoom = (view) => (
  <KeyboardAvoidingView
    role="main"
    testID="screen"
    behavior="padding"
    enabled={Platform.OS === 'android'}
    {...view}
  />
);
