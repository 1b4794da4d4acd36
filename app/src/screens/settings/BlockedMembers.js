import { useTranslation } from 'react-i18next';
import { unblock } from '../../api/calls';
import { refresh } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { Grow, Row, RowCard } from '../../components/Card';
import { Failure } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Empty, Loaded } from '../../components/States';
import { Type } from '../../components/Type';
import { Ban } from '../../constants/icons';
import { useAction } from '../../hooks/useAction';
import { useBlocks } from '../../hooks/useMessages';

export const BlockedMembers = () => {
  const { t } = useTranslation();
  const unblocking = useAction(unblock, () => refresh('blocks', 'messages'));
  const row = ({ id, name }) => (
    <Row key={id}>
      <Grow>
        <Type weight="medium">{name}</Type>
      </Grow>
      <Button
        kind="link"
        label={t('block.unblock')}
        aria-label={`${t('block.unblock')}: ${name}`}
        busy={unblocking.busy && unblocking.input === id}
        onPress={() => unblocking.run(id)}
      />
    </Row>
  );
  return (
    <Screen>
      <Failure error={unblocking.error} onRetry={unblocking.retry} />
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
