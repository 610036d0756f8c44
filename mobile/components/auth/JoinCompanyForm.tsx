import {
  invitationAcceptanceSchema,
  type InvitationAcceptance,
  type InvitationPreview,
} from '@fanstead/domain/schemas/member';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormScreen } from '@/components/common/FormScreen';
import { IconRow } from '@/components/common/IconRow';
import { Notice } from '@/components/common/Notice';
import { SubmitButton } from '@/components/common/SubmitButton';
import { InvitationIllustration } from '@/components/illustrations/InvitationIllustration';
import { ROLE_APPEARANCES } from '@/components/members/RoleBadge';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession, useSignedInEmail } from '@/hooks/useSession';
import { acceptInvitation } from '@/services/accountApi';
import { showToast } from '@/services/toast';
import { DisplayNameField, NewPasswordField } from './accountFields';
import { FormIntroduction } from './FormIntroduction';
import { useNextField } from './useNextField';

/** Returns the function that accepts an invitation and then opens the company, or the sign-in of its account. */
function useJoinCompany(): (request: InvitationAcceptance) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedInEmail = useSignedInEmail();
  const { startSession, refreshMemberships, selectCompany, signOut } = useSession();
  const acceptance = useApiMutation([], acceptInvitation);

  return async (request) => {
    const { session, email, companyId } = await acceptance.mutateAsync(request);
    if (session !== null) return startSession(session);
    if (email === signedInEmail) {
      await refreshMemberships();
      return selectCompany(companyId);
    }
    showToast('success', t('invitation.accepted'), t('invitation.signInAs', { email }));
    if (signedInEmail !== null) return signOut();
    navigation.navigate('SignIn', { email }, { pop: true });
  };
}

export function JoinCompanyForm({ code, invitation }: { code: string; invitation: InvitationPreview }): ReactElement {
  const { t } = useTranslation();
  const { email, companyName, role, hasAccount } = invitation;
  const signedInEmail = useSignedInEmail();
  const [passwordInput, nextFieldProps] = useNextField();
  const form = useSchemaForm({
    initialValues: { displayName: '', password: '' },
    schema: invitationAcceptanceSchema,
    toRequest: (newAccount) => (hasAccount ? { code } : { code, ...newAccount }),
    onSubmit: useJoinCompany(),
  });

  return (
    <FormScreen>
      <FormIntroduction
        illustration={InvitationIllustration}
        title={companyName}
        message={hasAccount ? t('invitation.existingAccount') : t('invitation.newAccount')}
      />
      <View>
        <IconRow icon={ROLE_APPEARANCES[role].icon} label={t(`roles.${role}`)} value={email} />
      </View>
      {signedInEmail !== null && signedInEmail !== email && (
        <Notice tone="warning" message={t('invitation.otherAccount', { email: signedInEmail })} />
      )}
      <FormikProvider value={form}>
        {!hasAccount && (
          <>
            <DisplayNameField {...nextFieldProps} />
            <NewPasswordField ref={passwordInput} name="password" label={t('password.new')} />
          </>
        )}
        <SubmitButton label={t('invitation.accept')} variant="gradient" />
      </FormikProvider>
    </FormScreen>
  );
}
