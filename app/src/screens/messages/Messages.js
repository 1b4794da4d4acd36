import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Tabs } from '../../components/Choice';
import { RowList } from '../../components/RowList';
import { Pinned, Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { Inbox, Pen, Refresh } from '../../constants/icons';
import { useMessageBox } from '../../hooks/useMessages';
import { useDraftList } from '../../stores/drafts';
import { Drafts } from './Drafts';
import { MessageRow } from './MessageRow';

export const Messages = ({ route, navigation }) => {
  const { t } = useTranslation();
  const drafts = useDraftList();
  const boxes = ['inbox', 'sent', ...(drafts.length > 0 ? ['drafts'] : [])];
  const box = boxes.find((one) => one === route.params?.box) ?? 'inbox';
  const query = useMessageBox(box === 'sent' ? 'sent' : 'inbox');
  const [pulled, setPulled] = useState(false);
  const refresh = () => {
    setPulled(true);
    query.refetch().finally(() => setPulled(false));
  };

  return (
    // The button is for the web, where there is no pulling.
    <Screen
      scrolls={false}
      actions={<IconButton icon={Refresh} label={t('messages.refresh')} onPress={refresh} />}
    >
      <Pinned>
        <Tabs
          options={boxes.map((one) => [one, t(`messages.${one}`)])}
          value={box}
          onChange={(chosen) => navigation.setParams({ box: chosen })}
        />
        <Button
          icon={Pen}
          kind="outline"
          label={t('titles.Compose')}
          onPress={() => navigation.navigate('Compose')}
        />
      </Pinned>
      {box === 'drafts' ? (
        <Drafts drafts={drafts} />
      ) : (
        <RowList
          key={box}
          testID="messages"
          query={query}
          refreshing={pulled}
          onRefresh={refresh}
          renderRow={(message) => (
            <MessageRow
              message={message}
              onPress={() => navigation.navigate('OpenedMessage', { id: message.id })}
            />
          )}
          empty={
            <Empty
              icon={Inbox}
              title={t('messages.emptyTitle')}
              text={t(`messages.empty.${box}`)}
            />
          }
        />
      )}
    </Screen>
  );
};
