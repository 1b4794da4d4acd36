import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fullName } from '@owners/rules';
import { AwaitingVerification } from '../../components/AwaitingVerification';
import { Button, IconButton } from '../../components/Button';
import { ConnectionStrip } from '../../components/ConnectionStrip';
import { Notices } from '../../components/Notices';
import { KeyboardRoom } from '../../components/KeyboardRoom';
import { Notice, RefreshFailure } from '../../components/Notice';
import { AppText } from '../../components/AppText';
import { VinSearchForm } from '../../components/VinSearchForm';
import { Clock, FilePen, Gear, LogIn, Mail, MapPin, User, Users } from '../../constants/icons';
import { column, corners, palette, space, TOUCH_TARGET } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { useMessageBox } from '../../hooks/useMessages';
import { useClub } from '../../hooks/usePublicData';
import { useUpdates } from '../../hooks/useUpdates';
import { useStatus } from '../../stores/session';
import { OnDevice } from './OnDevice';
import { Tile } from './Tile';

const CHIP_ICONS = { visitor: LogIn, pending: Clock, verified: User };

export const Home = ({ navigation }) => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const status = useStatus();
  const club = useClub();
  const me = useMe();
  const inbox = useMessageBox('inbox');
  const answers = useUpdates().data?.unseen;
  const name = me.data && fullName(me.data);
  const locked = status !== 'verified';

  return (
    <KeyboardRoom style={[styles.screen, { paddingTop: top }]}>
      <ConnectionStrip />
      <Notices />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        style={styles.page}
        contentContainerStyle={styles.fill}
      >
        <View style={styles.header}>
          <View style={styles.masthead}>
            <View style={styles.bar}>
              <Button
                kind="outline"
                icon={CHIP_ICONS[status]}
                label={name ?? t(`home.chip.${status}`)}
                onPress={() => navigation.navigate(status === 'visitor' ? 'SignIn' : 'Settings')}
                style={styles.chip}
              />
              <IconButton
                icon={Gear}
                label={t('titles.Settings')}
                onPress={() => navigation.navigate('Settings')}
              />
            </View>
            <AppText role="heading" size="hero" weight="bold" color={palette.white}>
              {club.data?.name ?? t('titles.Home')}
            </AppText>
            <AppText size="small" color={palette.white}>
              {t('home.tagline')}
            </AppText>
          </View>
        </View>
        <View style={[styles.body, { paddingBottom: space.large + bottom }]}>
          <VinSearchForm />
          <RefreshFailure query={[club, me, inbox].find(({ error }) => error) ?? club} />
          {status === 'pending' && <AwaitingVerification />}
          <View style={styles.tiles}>
            <Tile screen="Locations" icon={MapPin} red />
            <Tile screen="DirectorySearch" icon={Users} locked={locked} />
            <Tile screen="Messages" icon={Mail} locked={locked} badge={inbox.data?.unread} />
            <Tile
              screen="SendUpdate"
              params={answers ? { tab: 'sent' } : undefined}
              icon={FilePen}
              locked={locked}
              badge={answers}
              red
            />
          </View>
          {status === 'visitor' && (
            <Button
              kind="link"
              label={t('home.join')}
              onPress={() => navigation.navigate('JoinRequest')}
            />
          )}
          {club.data?.demo && <Notice text={t('home.demo')} />}
          <OnDevice />
        </View>
      </ScrollView>
    </KeyboardRoom>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.red },
  page: { backgroundColor: palette.page },
  fill: { flexGrow: 1 },
  header: { backgroundColor: palette.red },
  masthead: { ...column, padding: space.medium, paddingBottom: 48 },
  bar: {
    flexDirection: 'row',
    gap: space.small,
    justifyContent: 'space-between',
    marginBottom: space.medium,
  },
  chip: { flexShrink: 1, minHeight: TOUCH_TARGET, borderWidth: 0, borderRadius: corners.round },
  body: {
    ...column,
    flexGrow: 1,
    gap: space.medium,
    paddingHorizontal: space.medium,
    marginTop: -space.large,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.medium },
});
