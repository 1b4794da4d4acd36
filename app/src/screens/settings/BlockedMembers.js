import { useTranslation } from 'react-i18next';
import { unblock } from '../../api/calls';
import { refresh } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { ActionRow, RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Empty, Loaded } from '../../components/States';
import { Ban } from '../../constants/icons';
import { useBlocks } from '../../hooks/useMessages';
import { saveInOrder, useChanges } from '../../stores/changes';

export const BlockedMembers = () => {
  const { t } = useTranslation();
  const waiting = useChanges((changes) => changes.waiting);
  const label = t('block.unblock');
  const save = (id) => unblock(id).then(() => refresh('blocks', 'messages'));
  const row = ({ id, name }) => (
    <ActionRow key={id} label={name}>
      <Button
        kind="link"
        label={label}
        aria-label={`${label}: ${name}`}
        busy={waiting.some(({ subject }) => subject === id)}
        onPress={() => saveInOrder({ subject: id, label, save: () => save(id) })}
      />
    </ActionRow>
  );
  return (
    <Screen>
      <Loaded query={useBlocks()}>
        {({ items }) =>
          items.length > 0 ? (
            <RowCard>{items.map(row)}</RowCard>
          ) : (
            <Empty icon={Ban} title={t('block.emptyTitle')} text={t('block.emptyText')} />
          )
        }
      </Loaded>
    </Screen>
  );
};
