import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import * as rules from '@owners/rules';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { AskBeforeLeaving } from '../../components/Dialog';
import {
  ContactField,
  Field,
  NumberField,
  PasswordField,
  Problem,
  verbatim,
} from '../../components/Field';
import { Screen } from '../../components/Screen';
import { Submit } from '../../components/Submit';
import { Plus } from '../../constants/icons';
import { useInvitation } from '../../hooks/useInvitation';
import { useJoinForm } from '../../hooks/useJoining';
import { useLinkedCode } from '../../stores/invitationLink';
import { InvitationCode, WrongCode } from './InvitationCode';
import { Joined } from './Joined';

const VinFields = ({ form }) => {
  const { t } = useTranslation();
  const { vins } = form.values;
  const problem = form.problemOf('vins');
  const problemAt = (at) =>
    problem === 'required' ? at === 0 && problem : rules.optional(rules.checkNumbers)(vins[at]);
  return (
    <>
      {vins.map((typed, at) => (
        <NumberField
          several
          key={at}
          label={at === 0 ? t('search.label') : t('join.furtherCar', { position: at + 1 })}
          value={typed}
          onChangeText={(text) =>
            form.set(
              'vins',
              vins.map((old, other) => (other === at ? text : old)),
            )
          }
          readOnly={form.busy}
          problem={problem && problemAt(at)}
        />
      ))}
      {vins.length < rules.LIMITS.vinsPerMember && (
        <Button
          kind="link"
          icon={Plus}
          label={t('join.anotherCar')}
          onPress={() => form.set('vins', [...vins, ''])}
        />
      )}
    </>
  );
};

const JoinForm = ({ linked, number }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invitation = useInvitation(linked);
  const { code, confirmed, invitee } = invitation;
  const form = useJoinForm(invitation, number);
  const { agreed, vins } = form.values;
  if (form.result) return <Joined joined={form.result} />;

  const vouchedFor = (one) => confirmed.vouches_for.includes(one);
  const needsProof = !confirmed || !rules.readNumbers(vins.join(';')).every(vouchedFor);
  const codeRefused = form.error?.code === 'wrong_code';
  const nameField = (name, autoComplete) => (
    <Field
      {...verbatim}
      autoCapitalize="words"
      autoComplete={autoComplete}
      label={t(`fields.${name}`)}
      {...form.field(name)}
    />
  );
  return (
    <Screen title={confirmed && t('invitation.title')}>
      {!code && <AppText>{t('join.intro')}</AppText>}
      <InvitationCode invitation={invitation} autoFocus={!linked} />
      <Card>
        {nameField('first_name', 'given-name')}
        {nameField('last_name', 'family-name')}
        <VinFields form={form} />
        <ContactField
          name="email"
          hint={code && t('invitation.emailOptional')}
          {...form.field('email')}
        />
        {rules.KNOWN_FIELDS.filter((field) => invitee?.[field]).map((field) => (
          <ContactField key={field} name={field} {...form.field(field)} />
        ))}
        <PasswordField isNew label={t('fields.password')} {...form.field('password')} />
        {needsProof && (
          <Field
            multiline
            short
            label={t('join.proof')}
            hint={t('join.proofHint')}
            {...form.field('proof')}
            onSubmitEditing={undefined}
          />
        )}
      </Card>
      <Card>
        <AppText>{t('join.whatIsListed')}</AppText>
        <Button
          kind="link"
          label={t('titles.Rules')}
          onPress={() => navigation.navigate('Rules')}
        />
        <Choice
          label={t('join.agree')}
          checked={agreed}
          onPress={() => form.set('agreed', !agreed)}
        />
        {form.problemOf('agreed') && <Problem code="must_agree" />}
      </Card>
      {codeRefused && Boolean(code) && <WrongCode invitation={invitation} />}
      <Submit
        form={codeRefused ? { ...form, error: null } : form}
        label={t(code ? 'invitation.submit' : 'join.submit')}
      />
      <AskBeforeLeaving when={form.edited} />
    </Screen>
  );
};

/** Another invitation's link starts the form afresh. */
export const JoinRequest = ({ route }) => {
  const linked = useLinkedCode();
  useEffect(() => () => useLinkedCode.setState('', true), []);
  return <JoinForm key={linked} linked={linked} number={rules.readNumber(route.params?.number)} />;
};
