import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { retryFailed } from '../api/queryClient';
import { SearchX } from '../constants/icons';
import { palette, space } from '../constants/theme';
import { Announced } from './Announced';
import { Failure, LastUpdated, RefreshFailure } from './Notice';
import { Heading, AppText } from './AppText';

export const Loading = () => {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={palette.red}
      accessibilityLabel={t('common.loading')}
      style={styles.state}
    />
  );
};

/** An icon, a title and one line on what to do. */
export const Empty = ({ icon: Icon, color = palette.disabled, title, text, children }) => (
  <View style={styles.state}>
    <Icon color={color} size={48} style={styles.icon} />
    <Announced as={Heading} centred>
      {title}
    </Announced>
    <AppText centred color={palette.quiet}>
      {text}
    </AppText>
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

/** Calls `children` with the query's data, and stands in for it while it loads or when it fails. */
export const Loaded = ({ query, missing, children }) => {
  const { data, error } = query;
  if (missing && error?.code === 'not_found') return <Empty icon={SearchX} {...missing} />;
  if (data === undefined)
    return error ? <Failure error={error} onRetry={retryFailed} /> : <Loading />;
  return (
    <>
      <RefreshFailure query={query} />
      <LastUpdated query={query} />
      {children(data)}
    </>
  );
};

const styles = StyleSheet.create({
  state: { gap: space.small, paddingVertical: space.huge },
  icon: { alignSelf: 'center' },
  actions: { gap: space.small, marginTop: space.medium },
});
