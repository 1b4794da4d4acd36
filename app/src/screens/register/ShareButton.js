import ShareIcon from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { showToast } from '../../stores/toast';
import { serverAddress } from '../../config/server';
import { shareLink } from '../../config/share';

/** Shares the car's address on the web, which opens for anyone, with or without the app. */
export const ShareButton = ({ number }) => {
  const { t } = useTranslation();
  const url = `${serverAddress}/car/${number}`;
  const share = () =>
    shareLink({ title: t('common.number', { number }), url }).then(
      (outcome) => outcome === 'copied' && showToast(t('vehicle.linkCopied')),
      () => showToast(url),
    );
  return <IconButton icon={ShareIcon} label={t('vehicle.share')} onPress={share} />;
};
