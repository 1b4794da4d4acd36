import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Grow, Row } from '../../components/Card';
import { Pill, Wrap } from '../../components/Pill';
import { Hint, AppText } from '../../components/AppText';
import { palette, space } from '../../constants/theme';
import { formatDateTime, formatTimeOrDate } from '../../locales/formats';

export const partyName = (t, { other_party, state }) =>
  other_party?.name ?? t(state === 'held' ? 'messages.noOwnerYet' : 'messages.formerMember');

/** Which cars a message is between, and whether it is unread or held. */
export const MessageMarks = ({ message, unread }) => {
  const { t } = useTranslation();
  const { received, sender_vin, target_vin, state } = message;
  return (
    <Wrap>
      {unread && <Pill tone="bad" label={t('messages.unread')} />}
      {state === 'held' && <Pill tone="waiting" label={t('messages.held')} />}
      {received && sender_vin !== null && (
        <Pill label={t('messages.from', { number: sender_vin })} />
      )}
      {target_vin !== null && <Pill label={t('messages.to', { number: target_vin })} />}
    </Wrap>
  );
};

export const MessageRow = ({ message, onPress }) => {
  const { t } = useTranslation();
  const { received, created_at, delivered_at } = message;
  const unread = received && !message.read_at;
  const listedAt = received ? delivered_at : created_at;
  return (
    <Row onPress={onPress}>
      <Grow style={styles.lines}>
        <Wrap style={styles.top}>
          <AppText weight={unread ? 'bold' : 'medium'} style={styles.name}>
            {partyName(t, message)}
          </AppText>
          <Hint>{formatTimeOrDate(listedAt)}</Hint>
        </Wrap>
        <Hint numberOfLines={2} color={unread ? palette.text : palette.quiet}>
          {message.body}
        </Hint>
        {listedAt !== created_at && (
          <Hint>{t('messages.written', { time: formatDateTime(created_at) })}</Hint>
        )}
        <MessageMarks message={message} unread={unread} />
      </Grow>
    </Row>
  );
};

const styles = StyleSheet.create({
  lines: { gap: space.tiny },
  top: { justifyContent: 'space-between' },
  name: { maxWidth: '100%' },
});
