import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as rules from '@owners/rules';
import { requestToJoin } from '../../api/calls';
import { randomKey } from '../../api/randomKey';
import { Announced } from '../../components/Announced';
import { AwaitingVerification } from '../../components/AwaitingVerification';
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
import { Heading, Hint, AppText } from '../../components/AppText';
import { Plus } from '../../constants/icons';
import { useForm } from '../../hooks/useForm';
import { rememberLoginId } from '../../stores/session';

const filledIn = (vins) => vins.filter((typed) => typed.trim());

const CHECKS = {
  first_name: rules.checkName,
  last_name: rules.checkName,
  vins: (vins) =>
    filledIn(vins).length ? filledIn(vins).map(rules.checkNumbers).find(Boolean) : 'required',
  email: rules.checkEmail,
  password: rules.checkPassword,
  agreed: (agreed) => (agreed ? null : 'must_agree'),
};

const useJoinForm = () => {
  // The same request keeps its key, so that retrying after a lost answer makes one account.
  const keys = useRef(new Map());
  return useForm({
    initial: { first_name: '', last_name: '', vins: [''], email: '', password: '', agreed: false },
    checks: CHECKS,
    perform: ({ agreed, vins, ...details }) => {
      const request = { ...details, vins: rules.readNumbers(vins.join(';')) };
      const content = JSON.stringify(request);
      if (!keys.current.has(content)) keys.current.set(content, randomKey());
      return requestToJoin(request, keys.current.get(content));
    },
    onSuccess: ({ login_id }) => rememberLoginId(login_id),
  });
};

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

const Joined = ({ loginId, navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <Card>
        <Announced as={Heading} centred>
          {t('join.sent')}
        </Announced>
        <View>
          <Hint centred>{t('settings.memberId')}</Hint>
          <AppText testID="member-id" size="large" weight="bold" centred selectable>
            {loginId}
          </AppText>
        </View>
        <AppText centred>{t('join.keepId')}</AppText>
      </Card>
      <AwaitingVerification />
      <Button label={t('join.addDetails')} onPress={() => navigation.replace('ContactDetails')} />
      <Button kind="outline" label={t('common.home')} onPress={() => navigation.popToTop()} />
    </Screen>
  );
};

export const JoinRequest = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useJoinForm();
  const { agreed } = form.values;
  if (form.result) return <Joined loginId={form.result.login_id} navigation={navigation} />;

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
      <AppText>{t('join.intro')}</AppText>
      <Card>
        {nameField('first_name', 'given-name')}
        {nameField('last_name', 'family-name')}
        <VinFields form={form} />
        <ContactField name="email" {...form.field('email')} />
        <PasswordField isNew label={t('fields.password')} {...form.field('password')} />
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
      <Submit form={form} label={t('join.submit')} />
      <AskBeforeLeaving when={form.edited} />
    </Screen>
  );
};
