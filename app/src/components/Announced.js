import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Hint } from './AppText';

/**
 * A line that a screen reader speaks when it changes, drawn by `as`. Text is a live region only on
 * the web, so a phone is told.
 */
export const Announced = ({ as: Line = Hint, children, ...more }) => {
  useEffect(() => {
    if (children && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Line aria-live="polite" {...more}>
      {children}
    </Line>
  );
};
