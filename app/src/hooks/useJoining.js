import { useRef } from 'react';
import * as rules from '@owners/rules';
import { requestToJoin, signIn } from '../api/calls';
import { randomKey } from '../api/randomKey';
import { forgetLink } from '../config/invitationLink';
import { currentMemberId, rememberLoginId, startSession } from '../stores/session';
import { useForm } from './useForm';

const filledIn = (vins) => vins.filter((typed) => typed.trim());

const FILLED_IN = ['first_name', 'last_name', 'email', ...rules.KNOWN_FIELDS];

const CHECKS = {
  first_name: rules.checkName,
  last_name: rules.checkName,
  vins: (vins) =>
    filledIn(vins).length ? filledIn(vins).map(rules.checkNumbers).find(Boolean) : 'required',
  ...Object.fromEntries(
    rules.KNOWN_FIELDS.map((field) => [field, rules.optional(rules.CONTACT[field].check)]),
  ),
  password: rules.checkPassword,
  proof: rules.optional(rules.checkProof),
  agreed: (agreed) => (agreed ? null : 'must_agree'),
};

/** The Join Request form, filled in from a `useInvitation` or a car's `number`. */
export const useJoinForm = ({ invitee, code }, number) => {
  // The same request keeps its key, so that retrying after a lost answer makes one account.
  const keys = useRef(new Map());
  return useForm({
    initial: {
      ...Object.fromEntries(FILLED_IN.map((field) => [field, invitee?.[field] ?? ''])),
      vins: (invitee?.vins ?? [number ?? '']).map(String),
      password: '',
      proof: '',
      agreed: false,
    },
    checks: { ...CHECKS, email: code ? rules.optional(rules.checkEmail) : rules.checkEmail },
    perform: async ({ agreed, vins, ...details }) => {
      // These were not on screen, so the server fills them in from the invitation.
      if (!invitee) for (const field of rules.KNOWN_FIELDS) delete details[field];
      const request = {
        ...details,
        vins: rules.readNumbers(vins.join(';')),
        invitation: code || undefined,
      };
      const content = JSON.stringify(request);
      if (!keys.current.has(content)) keys.current.set(content, randomKey());
      const joined = await requestToJoin(request, keys.current.get(content));
      const { login_id, status } = joined;
      if (!currentMemberId()) rememberLoginId(login_id);
      if (code) forgetLink();
      if (status === 'verified') {
        // If signing in fails, the applicant has still joined, and is offered Sign In.
        await signIn({ login_id, password: details.password }).then(
          (session) => startSession(session, login_id),
          () => {},
        );
      }
      return { ...joined, hasEmail: Boolean(details.email.trim()) };
    },
  });
};
