import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Send, User } from '../../constants/icons';
import { useIsBlocked } from '../../hooks/useMessages';
import { useReading } from '../../hooks/useReading';
import { useMessage, useThread } from '../../hooks/useThread';
import { useMemberId } from '../../stores/session';
import { Bubble } from './Bubble';
import { BlockedNotice, MemberMenu } from './MemberMenu';
import { partyName } from './MessageRow';
import { ReplyForm } from './ReplyForm';
import { WithdrawButton } from './WithdrawButton';

const Foot = ({ opened, items, other }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const blocked = useIsBlocked(other?.id);
  const { state, target_vin: number } = opened;
  if (blocked) return <BlockedNotice member={other} />;
  if (other)
    return <ReplyForm message={[...items, opened].find((one) => one.received) ?? opened} />;
  if (state !== 'held') return null;
  return (
    <>
      <Notice tone="waiting" text={t('compose.heldText', { number })} />
      <Button
        kind="outline"
        icon={Send}
        label={t('profile.message', { number })}
        onPress={() => navigate('Compose', { to: number })}
      />
    </>
  );
};

const Exchange = ({ opened, thread, other, reading }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items } = thread.data;

  // The thread is found by the opened message. If that one is withdrawn, another takes its place.
  const onGone = ({ id }) => {
    if (id !== opened.id || !navigation.isFocused()) return;
    const next = items.find((one) => one.id !== id);
    if (next) navigation.setParams({ id: next.id });
    else navigation.popTo('Messages', { box: 'sent' });
  };
  return (
    <>
      {other && (
        <Button
          kind="link"
          icon={User}
          label={t('messages.seeProfile')}
          onPress={() => navigation.navigate('MemberProfile', { id: other.id })}
        />
      )}
      {thread.hasNextPage && (
        <Button
          kind="outline"
          label={t('messages.earlier')}
          busy={thread.isFetchingNextPage}
          onPress={thread.fetchNextPage}
        />
      )}
      {[...items].reverse().map((message) => (
        <Bubble key={message.id} message={message} {...reading.bubble(message)}>
          {!message.received && (
            <WithdrawButton message={message} onWithdrawn={() => onGone(message)} />
          )}
        </Bubble>
      ))}
      <Foot opened={opened} items={items} other={other} />
    </>
  );
};

export const OpenedMessage = ({ route: { params } }) => {
  const { t } = useTranslation();
  const message = useMessage(params.id);
  const thread = useThread(params.id);
  const reading = useReading(thread);
  const ownId = useMemberId();

  const opened = message.error?.code === 'not_found' ? undefined : message.data;
  // A message held for a car comes back to its sender if they go on to own it.
  const other = opened?.other_party?.id === ownId ? null : opened?.other_party;
  const both = { data: opened && thread.data, error: message.error ?? thread.error };
  return (
    <Screen
      keepsDraft
      title={opened && partyName(t, opened)}
      scrolling={reading.scrolling}
      actions={other && <MemberMenu member={other} />}
    >
      <Loaded
        query={both}
        missing={{ title: t('messages.goneTitle'), text: t('messages.goneText') }}
      >
        {() => <Exchange opened={opened} thread={thread} other={other} reading={reading} />}
      </Loaded>
    </Screen>
  );
};
