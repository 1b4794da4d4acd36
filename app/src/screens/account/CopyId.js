import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showToast } from '../../stores/toast';
import { copyText } from '../../config/clipboard';

export const CopyId = ({ loginId }) => {
  const { t } = useTranslation();
  // Where the device will not copy, the ID is at least shown once more.
  const copy = () =>
    copyText(loginId).then(
      () => showToast(t('join.idCopied')),
      () => showToast(loginId),
    );
  return <Button kind="link" label={t('join.copyId')} onPress={copy} />;
};
