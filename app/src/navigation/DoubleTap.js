// The second half of a double tap would land on whatever the next screen has in that place.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS, TOUCH_TARGET } from '../constants/theme';

let lastTap = { until: 0 };

const noteTap = ({ nativeEvent: { pageX, pageY } }) => {
  const half = TOUCH_TARGET / 2;
  lastTap = { place: { left: pageX - half, top: pageY - half }, until: Date.now() + DOUBLE_TAP_MS };
  return false;
};

const Shield = () => {
  const [tap, setTap] = useState(() => lastTap.until > Date.now() && lastTap);
  useEffect(() => {
    const timer = tap && setTimeout(() => setTap(null), tap.until - Date.now());
    return () => clearTimeout(timer);
  }, [tap]);
  return tap && <View onStartShouldSetResponder={() => true} style={[styles.shield, tap.place]} />;
};

/** Holds a screen. When a tap brings it into view, that one spot ignores taps for a moment. */
export const DoubleTapGuard = ({ children }) => (
  <View style={styles.screen} onStartShouldSetResponderCapture={noteTap}>
    {children}
    {useIsFocused() && <Shield />}
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  shield: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
});
