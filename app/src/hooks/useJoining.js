import { useRef } from 'react';
import * as rules from '@owners/rules';
import { requestToJoin, signIn } from '../api/calls';
import { randomKey } from '../api/randomKey';
import { forgetLink } from '../config/invitationLink';
import { currentMemberId, rememberLoginId, startSession } from '../stores/session';
import { useForm } from './useForm';

const filledIn = (vins) => vins.filter((typed) => typed.trim());

const CHECKS = {
  first_name: rules.checkName,
  last_name: rules.checkName,
  vins: (vins) =>
    filledIn(vins).length ? filledIn(vins).map(rules.checkNumbers).find(Boolean) : 'required',
  email: rules.checkEmail,
  password: rules.checkPassword,
  proof: rules.optional(rules.checkProof),
  agreed: (agreed) => (agreed ? null : 'must_agree'),
};

/** The Join Request form, filled in from an `invitation` (with its `code`) or a car's `number`. */
export const useJoinForm = (invitation, number) => {
  // The same request keeps its key, so that retrying after a lost answer makes one account.
  const keys = useRef(new Map());
  return useForm({
    initial: {
      first_name: invitation?.first_name ?? '',
      last_name: invitation?.last_name ?? '',
      vins: (invitation?.vins ?? [number ?? '']).map(String),
      email: invitation?.email ?? '',
      password: '',
      proof: '',
      agreed: false,
    },
    checks: CHECKS,
    perform: async ({ agreed, vins, ...details }) => {
      const request = {
        ...details,
        vins: rules.readNumbers(vins.join(';')),
        invitation: invitation?.code,
      };
      const content = JSON.stringify(request);
      if (!keys.current.has(content)) keys.current.set(content, randomKey());
      const joined = await requestToJoin(request, keys.current.get(content));
      const { login_id, status } = joined;
      if (!currentMemberId()) rememberLoginId(login_id);
      if (invitation) forgetLink();
      if (status === 'verified') {
        // Should this fail, they are members all the same, and are offered Sign In.
        await signIn({ login_id, password: details.password }).then(
          (session) => startSession(session, login_id),
          () => {},
        );
      }
      return joined;
    },
  });
};
