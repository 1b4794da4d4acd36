import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchInvitation } from '../../api/calls';
import { ContactNotice } from '../../components/AwaitingVerification';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field, verbatim } from '../../components/Field';
import { Failure, Notice } from '../../components/Notice';
import { codeInLink } from '../../config/invitationLink';

/** Takes an invitation's code, from the link or typed, and gives `onChange` whom it is for. */
export const InvitationCode = ({ invitation, onChange }) => {
  const { t } = useTranslation();
  const [linked] = useState(codeInLink);
  const [typed, setTyped] = useState(linked || null);
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: fetchInvitation,
    onSuccess: (invitee, code) => onChange({ ...invitee, code }),
  });
  useEffect(() => {
    if (linked) mutate(linked);
  }, [linked, mutate]);

  if (invitation) {
    return (
      <Notice
        tone="good"
        title={t('invitation.welcome')}
        text={t(
          invitation.vouches_for.length === invitation.vins.length
            ? 'invitation.vouches'
            : 'invitation.checks',
          { numbers: invitation.vins.join(', ') },
        )}
      />
    );
  }
  if (typed === null) {
    return <Button kind="outline" label={t('invitation.haveCode')} onPress={() => setTyped('')} />;
  }
  const lookUp = () => typed.trim() && !isPending && mutate(typed);
  return (
    <Card>
      <Field
        {...verbatim}
        label={t('invitation.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus={!linked}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={lookUp}
        // A code that was typed but not confirmed must not be left out of the request.
        onBlur={() => variables !== typed && lookUp()}
        readOnly={isPending}
      />
      {error?.code === 'wrong_code' ? (
        variables === typed && <ContactNotice tone="bad" text={t('invitation.wrong')} />
      ) : (
        <Failure error={error} onRetry={lookUp} />
      )}
      <Button kind="outline" label={t('invitation.use')} busy={isPending} onPress={lookUp} />
    </Card>
  );
};
