import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { retryFailed } from '../api/queryClient';
import { CircleCheck, Clock, Info, Warning } from '../constants/icons';
import { corners, space, tones } from '../constants/theme';
import { formatDateTime } from '../locales/formats';
import { Announced } from './Announced';
import { Button } from './Button';
import { Grow } from './Card';
import { AppText } from './AppText';

const ICONS = { plain: Clock, info: Info, good: CircleCheck, waiting: Clock, bad: Warning };

/** `children` is what the user can do about it. */
export const Notice = ({ tone = 'info', title, text, children }) => {
  const { color, backgroundColor } = tones[tone];
  const Icon = ICONS[tone];
  const Line = tone === 'bad' ? Announced : AppText;
  return (
    <View role={tone === 'bad' ? 'alert' : undefined} style={[styles.notice, { backgroundColor }]}>
      <Icon color={color} size={20} />
      <Grow style={styles.words}>
        {title && (
          <AppText weight="bold" color={color}>
            {title}
          </AppText>
        )}
        <Line size="small" color={color} selectable>
          {text}
        </Line>
        {children}
      </Grow>
    </View>
  );
};

const WORTH_RETRYING = ['server_error', 'no_connection', 'too_many_requests', 'not_done'];

/** Why a call failed. For a fault that may pass, this is the retry banner. */
export const Failure = ({ error, onRetry }) => {
  const { t } = useTranslation();
  // The guard deals with an ended session.
  if (!error || error.code === 'session_expired') return null;
  return (
    <Notice tone="bad" text={t([`errors.${error.code}`, 'errors.server_error'])}>
      {WORTH_RETRYING.includes(error.code) && (
        <Button kind="outline" label={t('common.retry')} onPress={onRetry} style={styles.retry} />
      )}
    </Notice>
  );
};

/**
 * Says why data that is on the screen could not be refreshed, unless the offline strip already
 * does.
 */
export const RefreshFailure = ({ query: { error } }) =>
  error?.code === 'no_connection' ? null : <Failure error={error} onRetry={retryFailed} />;

export const LastUpdated = ({ query: { staleSince } }) => {
  const { t } = useTranslation();
  if (!staleSince) return null;
  return (
    <Notice tone="plain" text={t('common.lastUpdated', { time: formatDateTime(staleSince) })} />
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: corners.control },
  words: { gap: space.tiny },
  retry: { alignSelf: 'flex-start', minHeight: 44 },
});
