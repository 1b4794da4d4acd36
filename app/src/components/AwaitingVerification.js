import { useTranslation } from 'react-i18next';
import { useClub } from '../hooks/usePublicData';
import { Notice } from './Notice';

/** `text`, and how to reach the club about it. */
export const ContactNotice = ({ text, ...notice }) => {
  const { t } = useTranslation();
  const club = useClub().data;
  return <Notice {...notice} text={club ? `${text}\n${t('common.clubContact', club)}` : text} />;
};

export const AwaitingVerification = () => {
  const { t } = useTranslation();
  return <ContactNotice tone="waiting" title={t('pending.title')} text={t('pending.next')} />;
};
