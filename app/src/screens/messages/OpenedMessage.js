import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Heading, Hint, AppText } from '../../components/AppText';
import { Reply, User } from '../../constants/icons';
import { useOpenedMessage } from '../../hooks/useMessages';
import { formatDateTime } from '../../locales/formats';
import { useSession } from '../../stores/session';
import { MessageMarks, partyName } from './MessageRow';
import { BlockSender, ReportMessage } from './ReportAndBlock';

const Opened = ({ message, navigate }) => {
  const { t } = useTranslation();
  const { other_party, can_reply, sender_vin, target_vin } = message;
  // A message held for a car comes back to its sender if they go on to own it.
  const fromAnother = useSession(({ session }) => session?.member_id !== message.sender_member_id);
  return (
    <>
      <Card>
        <View>
          <Heading>{partyName(t, message)}</Heading>
          <Hint>{formatDateTime(message.created_at)}</Hint>
        </View>
        <MessageMarks message={message} />
        <AppText selectable>{message.body}</AppText>
      </Card>
      {message.state === 'held' && (
        <Notice tone="waiting" text={t('compose.heldText', { number: target_vin })} />
      )}
      {fromAnother && (
        <Button
          icon={Reply}
          label={t('messages.reply')}
          disabled={!can_reply}
          onPress={() => navigate('Compose', { to: sender_vin, from: target_vin })}
        />
      )}
      {fromAnother && !can_reply && <Hint centred>{t('messages.cannotReply')}</Hint>}
      {other_party && (
        <Button
          kind="outline"
          icon={User}
          label={t('messages.seeProfile')}
          onPress={() => navigate('MemberProfile', { id: other_party.id })}
        />
      )}
      {fromAnother && <ReportMessage message={message} />}
      {fromAnother && <BlockSender sender={other_party} />}
    </>
  );
};

export const OpenedMessage = ({ route, navigation }) => {
  const { t } = useTranslation();
  const query = useOpenedMessage(route.params.id);
  return (
    <Screen>
      <Loaded
        query={query}
        missing={{ title: t('messages.goneTitle'), text: t('messages.goneText') }}
      >
        {(message) => <Opened message={message} navigate={navigation.navigate} />}
      </Loaded>
    </Screen>
  );
};
