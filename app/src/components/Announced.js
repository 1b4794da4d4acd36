import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Hint } from './AppText';

const waiting = new Set();

// Lines that appear together are spoken as one, since only iOS can be asked to queue them.
const speakWaiting = () => {
  AccessibilityInfo.announceForAccessibilityWithOptions([...waiting].join('\n'), { queue: true });
  waiting.clear();
};

const announce = (line) => {
  if (waiting.size === 0) setTimeout(speakWaiting);
  waiting.add(line);
};

/**
 * A line that a screen reader speaks when it changes, drawn by `as`. Text is a live region only on
 * the web, so a phone is told, unless the line's screen is covered.
 */
export const Announced = ({ as: Line = Hint, children, ...more }) => {
  // A toast has no navigation, since it lies over every screen.
  const navigation = useContext(NavigationContext);
  const isInView = useEffectEvent(() => navigation?.isFocused() !== false);
  useEffect(() => {
    if (children && Platform.OS !== 'web' && isInView()) announce(children);
  }, [children]);
  return (
    <Line aria-live="polite" {...more}>
      {children}
    </Line>
  );
};
