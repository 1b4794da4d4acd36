import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { RELEASABLE_FIELDS } from '@owners/rules';
import { RecordRow, Row, RowCard } from './Card';
import { PersonRow } from './Person';
import { showToast } from '../stores/toast';
import { Hint } from './AppText';

const LINKS = {
  // Encoded, so that an address cannot carry a subject or a second recipient.
  email: ({ email }) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
  phone: ({ phone_link }) => phone_link,
};

/** A contact field as text; empty when the member has not filled it in. */
export const contactText = (t, member, field) =>
  field === 'preferences'
    ? (member.preferences ?? []).map((one) => t(`preferences.${one}`)).join(', ')
    : (member[field] ?? '');

export const fieldNames = (t, fields) => fields.map((field) => t(`fields.${field}`)).join(', ');

/** A member as others see them. It shows whatever `profile` holds: the filtering is done before. */
export const ProfileCard = ({ profile, isPreview }) => {
  const { t } = useTranslation();
  const fields = RELEASABLE_FIELDS.filter((field) => contactText(t, profile, field));
  const opener = (field) => {
    const link = !isPreview && LINKS[field]?.(profile);
    if (!link) return undefined;
    return () => Linking.openURL(link).catch(() => showToast(t('profile.cannotOpen')));
  };
  return (
    <RowCard>
      <PersonRow member={profile} vins={profile.vins} />
      {fields.map((field) => (
        <RecordRow
          key={field}
          label={t(`fields.${field}`)}
          value={contactText(t, profile, field)}
          onPress={opener(field)}
        />
      ))}
      {fields.length === 0 && (
        <Row>
          <Hint>{t('profile.nothingReleased')}</Hint>
        </Row>
      )}
    </RowCard>
  );
};
