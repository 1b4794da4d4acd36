import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Send, User } from '../../constants/icons';
import { useIsBlocked } from '../../hooks/useMessages';
import { useMessage, useThread } from '../../hooks/useThread';
import { useMemberId } from '../../stores/session';
import { Bubble } from './Bubble';
import { BlockedNotice, MemberMenu } from './MemberMenu';
import { partyName } from './MessageRow';
import { ReplyForm } from './ReplyForm';
import { WithdrawButton } from './WithdrawButton';

const REPORTABLE = 5;
const ROOM_ABOVE = 80;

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

const Exchange = ({ opened, thread, other, scroller }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items } = thread.data;
  const [shownFirst] = useState(items[0]?.id);
  const scrolledTo = useRef(new Set());

  // The opened message, and then each that arrives, is brought into view once.
  const follow = ({ id }) => {
    const wanted = id === opened.id || (id === items[0].id && id !== shownFirst);
    if (!wanted) return undefined;
    return ({ nativeEvent: { layout } }) => {
      if (!scrolledTo.current.has(id))
        scroller.current?.scrollTo({ y: layout.y - ROOM_ABOVE, animated: false });
      scrolledTo.current.add(id);
    };
  };
  // The thread is found by the opened message, so another of it must take that one's place.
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
        <Bubble key={message.id} message={message} onLayout={follow(message)}>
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
  const scroller = useRef();
  const message = useMessage(params.id);
  const thread = useThread(params.id);
  const ownId = useMemberId();

  const opened = message.error?.code === 'not_found' ? undefined : message.data;
  // A message held for a car comes back to its sender if they go on to own it.
  const other = opened?.other_party?.id === ownId ? null : opened?.other_party;
  const reportable = [opened, ...(thread.data?.items ?? []).filter(({ id }) => id !== params.id)]
    .filter((one) => one?.received)
    .slice(0, REPORTABLE);
  const both = { data: opened && thread.data, error: message.error ?? thread.error };
  return (
    <Screen
      keepsDraft
      title={opened && partyName(t, opened)}
      scrollRef={scroller}
      actions={other && <MemberMenu member={other} reportable={reportable} />}
    >
      <Loaded
        query={both}
        missing={{ title: t('messages.goneTitle'), text: t('messages.goneText') }}
      >
        {() => <Exchange opened={opened} thread={thread} other={other} scroller={scroller} />}
      </Loaded>
    </Screen>
  );
};
