import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { DOUBLE_TAP_MS, palette, space } from '../constants/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Failure } from './Notice';
import { Heading, AppText } from './AppText';

/** A card over the screen, with Cancel at its foot. With buttons for `children`, it is a menu. */
export const Sheet = ({ title, cancelLabel, onCancel, children }) => {
  const { t } = useTranslation();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Card style={styles.card}>
            <Heading>{title}</Heading>
            {children}
            <Button kind="outline" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

// The question may open under the finger, where a double tap would answer it unread.
const Confirm = (button) => {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...button} style={!ready && styles.untouchable} />;
};

/** Asks before something that is hard to undo. Alert.alert does nothing on the web. */
export const Dialog = ({ text, confirmLabel, onConfirm, action, children, ...sheet }) => (
  <Sheet {...sheet}>
    <AppText>{text}</AppText>
    {children}
    <Failure error={action?.error} onRetry={onConfirm} />
    <Confirm label={confirmLabel} busy={action?.busy} onPress={onConfirm} />
  </Sheet>
);

/** Asks before going back from a form with typed text that is kept nowhere. */
export const AskBeforeLeaving = ({ when }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Dialog
      title={t('form.leaveTitle')}
      text={t('form.leaveText')}
      confirmLabel={t('form.leave')}
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: space.medium },
  card: { width: '100%', maxWidth: 420, padding: space.large },
  untouchable: { pointerEvents: 'none' },
});
