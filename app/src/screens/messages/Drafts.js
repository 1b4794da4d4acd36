import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readNumber } from '@owners/rules';
import { AppText, Hint } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Grow, Row } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Wrap } from '../../components/Pill';
import { RowList } from '../../components/RowList';
import { space } from '../../constants/theme';
import { useMessage } from '../../hooks/useThread';
import { formatTimeOrDate } from '../../locales/formats';
import { discardDraft } from '../../stores/drafts';

/** The screen that edits each kind of draft, by the start of its slot's name. */
const EDITORS = { message: 'Compose', update: 'SendUpdate', 'add car': 'AddCar' };

/** Without an `editor`, the draft's text can only be copied. */
const DraftRow = ({ draft, title, editor }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [asking, setAsking] = useState(false);
  return (
    <Row>
      <Grow style={styles.lines}>
        <AppText weight="medium">{title}</AppText>
        <Hint>{formatTimeOrDate(draft.savedAt)}</Hint>
        <AppText selectable numberOfLines={editor ? 3 : undefined}>
          {draft.body ?? draft.text}
        </AppText>
        <Wrap>
          {editor && (
            <Button kind="outline" label={t('drafts.open')} onPress={() => navigate(...editor)} />
          )}
          <Button kind="link" label={t('drafts.discard')} onPress={() => setAsking(true)} />
        </Wrap>
      </Grow>
      {asking && (
        <Dialog
          title={t('drafts.discardTitle')}
          text={t('deletion.final')}
          confirmLabel={t('drafts.discard')}
          onConfirm={() => discardDraft(draft.slot)}
          onCancel={() => setAsking(false)}
        />
      )}
    </Row>
  );
};

// The device keeps no other member's name, so the server is asked for it.
const ReplyDraft = ({ draft }) => {
  const { t } = useTranslation();
  const { data, error } = useMessage(draft.reply_to);
  if (error?.code === 'not_found' || data?.other_party === null)
    return <DraftRow draft={draft} title={t('drafts.stranded')} />;
  const title = [t('messages.reply'), data?.other_party.name].filter(Boolean).join(' · ');
  return (
    <DraftRow draft={draft} title={title} editor={['OpenedMessage', { id: draft.reply_to }]} />
  );
};

export const Drafts = ({ drafts }) => {
  const { t } = useTranslation();
  const renderRow = (draft) => {
    if (draft.reply_to) return <ReplyDraft draft={draft} />;
    const [, screen] = Object.entries(EDITORS).find(([kind]) => draft.slot.startsWith(kind));
    const number = readNumber(draft.to ?? draft.number);
    const title = [t(`titles.${screen}`), number && t('common.number', { number })].filter(Boolean);
    return (
      <DraftRow draft={draft} title={title.join(' · ')} editor={[screen, { draft: draft.slot }]} />
    );
  };
  return (
    <RowList
      query={{ data: { items: drafts } }}
      keyExtractor={({ slot }) => slot}
      renderRow={renderRow}
    />
  );
};

const styles = StyleSheet.create({ lines: { gap: space.tiny } });
