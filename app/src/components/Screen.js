import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArrowLeft } from '../constants/icons';
import { column, palette, space } from '../constants/theme';
import { IconButton } from './Button';
import { ConnectionStrip } from './ConnectionStrip';
import { Notices } from './Notices';
import { KeyboardRoom } from './KeyboardRoom';
import { AppText } from './AppText';

/** What a scroll view or list needs to be a screen's column, clear of keyboard and home bar. */
export const useColumnProps = () => {
  const { bottom, left, right } = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: 'handled',
    automaticallyAdjustKeyboardInsets: true,
    style: { flex: 1, marginLeft: left, marginRight: right },
    contentContainerStyle: [styles.column, { paddingBottom: space.large + bottom }],
  };
};

const Body = ({ scrolling, children }) => (
  // Focusable on the web, so that a keyboard can scroll a page that has only text.
  <ScrollView {...scrolling} {...useColumnProps()} {...(Platform.OS === 'web' && { tabIndex: 0 })}>
    <View style={styles.stack}>{children}</View>
  </ScrollView>
);

/**
 * The red header over a column, with `scrolling` as its props. With `scrolls` off, `children` bring
 * their own list.
 */
export const Screen = ({
  title,
  actions,
  keepsDraft,
  hasSwitches,
  scrolls = true,
  scrolling,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useRoute();
  const { top, left, right } = useSafeAreaInsets();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Home'));
  return (
    <KeyboardRoom style={styles.screen}>
      <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={styles.bar}>
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />
          <AppText
            role="heading"
            size="title"
            weight="bold"
            color={palette.white}
            numberOfLines={2}
            style={styles.title}
          >
            {title ?? t(`titles.${name}`)}
          </AppText>
          {actions}
        </View>
      </View>
      <ConnectionStrip keepsDraft={keepsDraft} />
      <Notices hasSwitches={hasSwitches} />
      {scrolls ? <Body scrolling={scrolling}>{children}</Body> : children}
    </KeyboardRoom>
  );
};

/** Stays in place above a list. */
export const Pinned = ({ children }) => (
  <View style={[styles.column, styles.pinned]}>{children}</View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  header: { backgroundColor: palette.red },
  bar: {
    ...column,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.tiny,
  },
  title: { flex: 1, margin: space.small },
  column: { ...column, padding: space.medium },
  stack: { gap: space.medium },
  pinned: { gap: space.small, paddingBottom: 0 },
});
