import { useTranslation } from 'react-i18next';
import { unblock } from '../../api/calls';
import { refresh } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { Grow, Row, RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Empty, Loaded } from '../../components/States';
import { AppText } from '../../components/AppText';
import { Ban } from '../../constants/icons';
import { useBlocks } from '../../hooks/useMessages';
import { saveInOrder, useChanges } from '../../stores/changes';

export const BlockedMembers = () => {
  const { t } = useTranslation();
  const waiting = useChanges((changes) => changes.waiting);
  const label = t('block.unblock');
  const save = (id) => unblock(id).then(() => refresh('blocks', 'messages'));
  const row = ({ id, name }) => (
    <Row key={id}>
      <Grow>
        <AppText weight="medium">{name}</AppText>
      </Grow>
      <Button
        kind="link"
        label={label}
        aria-label={`${label}: ${name}`}
        busy={waiting.some(({ subject }) => subject === id)}
        onPress={() => saveInOrder({ subject: id, label, save: () => save(id) })}
      />
    </Row>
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
