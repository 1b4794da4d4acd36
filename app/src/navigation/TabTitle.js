import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { pageTitle, readNumber } from '@owners/rules';
import { showTitle } from '../config/browser';
import { useMessageBox } from '../hooks/useMessages';
import { useClub } from '../hooks/usePublicData';

/** Gives the browser's tab the title of the screen in view, as the server's page does. */
export const TabTitle = ({ route: { name, params } }) => {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const clubName = useClub().data?.name ?? t('club.name');
  const number = name === 'VehicleDetail' && readNumber(params.number);
  const screen = number ? t('common.number', { number }) : name !== 'Home' && t(`titles.${name}`);
  const title = pageTitle(screen, clubName);
  const unread = useMessageBox('inbox').data?.unread ?? 0;
  useEffect(() => {
    if (focused) showTitle(title, unread);
  }, [focused, title, unread]);
  return null;
};
