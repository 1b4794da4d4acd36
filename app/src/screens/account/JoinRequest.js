import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as rules from '@owners/rules';
import { AppText } from '../../components/AppText';
import { ContactNotice } from '../../components/AwaitingVerification';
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
import { useJoinForm } from '../../hooks/useJoining';
import { InvitationCode } from './InvitationCode';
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

export const JoinRequest = ({ route, navigation }) => {
  const { t } = useTranslation();
  const [invitation, setInvitation] = useState(null);
  const form = useJoinForm(invitation, rules.readNumber(route.params?.number));
  const { agreed, vins } = form.values;
  if (form.result) return <Joined joined={form.result} />;

  const vouchedFor = (number) => invitation.vouches_for.includes(number);
  const needsProof = !invitation?.code || !rules.readNumbers(vins.join(';')).every(vouchedFor);
  // It was used or revoked while the form was open.
  const codeEnded = form.error?.code === 'wrong_code';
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
    <Screen>
      {!invitation?.code && <AppText>{t('join.intro')}</AppText>}
      <InvitationCode invitation={invitation?.code && invitation} onChange={setInvitation} />
      <Card>
        {nameField('first_name', 'given-name')}
        {nameField('last_name', 'family-name')}
        <VinFields form={form} />
        <ContactField name="email" {...form.field('email')} />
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
      {codeEnded && invitation.code && (
        <ContactNotice tone="bad" text={t('invitation.wrong')}>
          <Button
            kind="outline"
            label={t('invitation.goOnWithout')}
            onPress={() => setInvitation({ ...invitation, code: undefined })}
          />
        </ContactNotice>
      )}
      <Submit
        form={codeEnded ? { ...form, error: null } : form}
        label={t(invitation?.code ? 'invitation.submit' : 'join.submit')}
      />
      <AskBeforeLeaving when={form.edited} />
    </Screen>
  );
};
