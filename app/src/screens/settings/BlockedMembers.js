import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unblock } from '../../api/calls';
import { refresh } from '../../api/queryClient';
import { Button } from '../../components/Button';
import { ActionRow, RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Empty, Loaded } from '../../components/States';
import { Ban } from '../../constants/icons';
import { useBlocks } from '../../hooks/useMessages';
import { saveChange, useChanges } from '../../stores/changes';
import { ReportDialog } from '../messages/ReportDialog';

const has = (members, id) => members.some((member) => member.id === id);

const BlockedList = ({ blocked }) => {
  const { t } = useTranslation();
  const waiting = useChanges((changes) => changes.waiting);
  // A row stays once it is unblocked, or the next would slide under a second tap.
  const [kept, setKept] = useState([]);
  const [reporting, setReporting] = useState(null);
  const rows = [...kept, ...blocked.filter(({ id }) => !has(kept, id))];
  const label = t('block.unblock');
  const press = (id) => {
    setKept(rows);
    const save = () => unblock(id).then(() => refresh('blocks', 'messages'));
    saveChange({ subject: id, label, save });
  };
  if (blocked.length === 0)
    return <Empty icon={Ban} title={t('block.emptyTitle')} text={t('block.emptyText')} />;
  return (
    <>
      <RowCard>
        {rows.map(({ id, name }) => (
          <ActionRow key={id} label={name}>
            <Button
              kind="link"
              label={t('report.report')}
              aria-label={`${t('report.report')}: ${name}`}
              onPress={() => setReporting({ id, name })}
            />
            <Button
              kind="link"
              label={has(blocked, id) ? label : t('block.unblocked')}
              aria-label={has(blocked, id) ? `${label}: ${name}` : undefined}
              disabled={!has(blocked, id)}
              busy={waiting.some(({ subject }) => subject === id)}
              onPress={() => press(id)}
            />
          </ActionRow>
        ))}
      </RowCard>
      {reporting && <ReportDialog member={reporting} onClose={() => setReporting(null)} />}
    </>
  );
};

export const BlockedMembers = () => (
  <Screen>
    <Loaded query={useBlocks()}>{({ items }) => <BlockedList blocked={items} />}</Loaded>
  </Screen>
);
