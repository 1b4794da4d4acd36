import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { markSeen } from '../../api/calls';
import { refresh } from '../../api/queryClient';
import { AppText, Hint } from '../../components/AppText';
import { Grow, Row } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Pill, Wrap } from '../../components/Pill';
import { RowList } from '../../components/RowList';
import { Empty } from '../../components/States';
import { Inbox } from '../../constants/icons';
import { space } from '../../constants/theme';
import { useUpdates } from '../../hooks/useUpdates';
import { formatTimeOrDate } from '../../locales/formats';

const UpdateRow = ({ update }) => {
  const { t } = useTranslation();
  const { id, reference, type, vin_number, text, status, reply, unseen, created_at } = update;
  // The mark stays while the list is open, although the server is told at once.
  const [isNew, setIsNew] = useState(false);
  if (unseen && !isNew) setIsNew(true);
  const isWatched = useIsFocused();
  useEffect(() => {
    if (unseen && isWatched)
      markSeen([id]).then(
        () => refresh('updates'),
        () => {},
      );
  }, [id, unseen, isWatched]);
  const subject = [t(`update.${type}`), vin_number && t('common.number', { number: vin_number })];
  return (
    <Row>
      <Grow style={styles.lines}>
        <AppText weight="medium">{subject.filter(Boolean).join(' · ')}</AppText>
        <Wrap>
          {isNew && <Pill tone="bad" label={t('update.new')} />}
          <Pill tone={status === 'open' ? 'waiting' : 'good'} label={t(`update.${status}`)} />
          <Hint>{`${reference} · ${formatTimeOrDate(created_at)}`}</Hint>
        </Wrap>
        {Boolean(text) && <AppText numberOfLines={4}>{text}</AppText>}
        {reply && <Notice title={t('update.reply')} text={reply} />}
      </Grow>
    </Row>
  );
};

export const OwnUpdates = () => {
  const { t } = useTranslation();
  return (
    <RowList
      query={useUpdates()}
      renderRow={(update) => <UpdateRow update={update} />}
      empty={<Empty icon={Inbox} title={t('update.emptyTitle')} text={t('update.emptyText')} />}
    />
  );
};

const styles = StyleSheet.create({ lines: { gap: space.tiny } });
