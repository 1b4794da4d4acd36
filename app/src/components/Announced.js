import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Hint } from './Type';

/** A line that a screen reader speaks when it changes. iOS has no live regions, so it is told. */
export const Announced = ({ children, ...more }) => {
  useEffect(() => {
    if (children && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Hint aria-live="polite" {...more}>
      {children}
    </Hint>
  );
};
