import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { Card } from '../../components/Card';
import { palette, space } from '../../constants/theme';
import { formatDateTime } from '../../locales/formats';
import { MessageMarks, partyName } from './MessageRow';

/** One message of a thread: the other member's on the left, one's own on the right. */
export const Bubble = ({ message, children, ...view }) => {
  const { t } = useTranslation();
  const { received, body, created_at } = message;
  return (
    <Card testID="bubble" {...view} style={[styles.bubble, !received && styles.own]}>
      <Hint color={palette.charcoal}>
        {received ? partyName(t, message) : t('messages.you')} · {formatDateTime(created_at)}
      </Hint>
      <AppText selectable>{body}</AppText>
      {!message.reply_to && <MessageMarks message={message} />}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', alignSelf: 'flex-start', gap: space.tiny, padding: 12 },
  own: { alignSelf: 'flex-end', backgroundColor: palette.linkTint },
});
