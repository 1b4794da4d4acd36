import { Platform, Share } from 'react-native';

/** Offers a link to the system's share sheet. */
export const shareLink = async ({ title, url }) => {
  // Android takes no `url`, and iOS would send both.
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, { subject: title });
  return 'offered';
};
