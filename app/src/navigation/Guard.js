import { useIsFocused } from '@react-navigation/native';
import { Activity, useEffect, useState } from 'react';
import { AwaitingVerification } from '../components/AwaitingVerification';
import { Screen } from '../components/Screen';
import { SignInForm } from '../screens/account/SignIn';
import { useSession } from '../stores/session';

/**
 * Decides who sees a screen. For a visitor, Sign In takes a member screen's place, so signing in,
 * reloading and going back all leave them where they meant to be. An expired session is met the
 * same way; where a member is optional, Sign In opens on top.
 */
export const Guard = ({ access, navigation, children }) => {
  const { session, expired } = useSession();
  const focused = useIsFocused();
  const mustSignInAgain = expired && focused && access === 'member_optional';

  useEffect(() => {
    if (mustSignInAgain) navigation.navigate('SignIn');
  }, [mustSignInAgain, navigation]);

  const [lastMemberId, setLastMemberId] = useState(session?.member_id);
  if (session && session.member_id !== lastMemberId) setLastMemberId(session.member_id);

  if (access === 'member_optional' || access === 'anyone') return children;
  if (session && access === 'verified' && session.status !== 'verified') {
    return (
      <Screen>
        <AwaitingVerification />
      </Screen>
    );
  }
  return (
    <>
      {!session && <SignInForm />}
      {/* A hidden screen keeps what was typed in it, but for the same member only. */}
      {lastMemberId && (
        <Activity key={lastMemberId} mode={session ? 'visible' : 'hidden'}>
          {children}
        </Activity>
      )}
    </>
  );
};
