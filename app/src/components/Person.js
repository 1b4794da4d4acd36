import { StyleSheet, View } from 'react-native';
import { corners, palette, space } from '../constants/theme';
import { Grow, Row } from './Card';
import { Pill, Wrap } from './Pill';
import { Hint, AppText } from './AppText';

const Initials = ({ member: { first_name, last_name } }) => (
  <View aria-hidden style={styles.circle}>
    <AppText weight="bold" color={palette.white} maxFontSizeMultiplier={1.3}>
      {[first_name, last_name].map((name) => [...name][0].toUpperCase()).join('')}
    </AppText>
  </View>
);

const Name = ({ name, matched: [start, end] = [] }) =>
  end ? (
    <>
      {name.slice(0, start)}
      <AppText testID="matched" weight="bold" color={palette.red}>
        {name.slice(start, end)}
      </AppText>
      {name.slice(end)}
    </>
  ) : (
    name
  );

/** A member's initials and name, with the letters that a search matched picked out. */
export const PersonRow = ({ member, detail, vins = [], onPress }) => {
  const { first_name, last_name, matched, matched_first } = member;
  return (
    <Row onPress={onPress}>
      <Initials member={member} />
      <Grow>
        <AppText weight="medium">
          <Name name={first_name} matched={matched_first} />{' '}
          <Name name={last_name} matched={matched} />
        </AppText>
        {Boolean(detail) && <Hint>{detail}</Hint>}
        {vins.length > 0 && (
          <Wrap style={styles.vins}>
            {vins.map((number) => (
              <Pill key={number} label={number} />
            ))}
          </Wrap>
        )}
      </Grow>
    </Row>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: palette.red,
  },
  vins: { marginTop: space.tiny },
});
