import { invitationRequestSchema } from '@fanstead/domain/schemas/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/auth/accountFields';
import { FormPickerField } from '@/components/common/formFields';
import { RecordForm } from '@/components/common/RecordForm';
import { Screen } from '@/components/common/Screen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useLanguage } from '@/hooks/useLanguage';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { inviteUser } from '@/services/companyApi';
import { showToast } from '@/services/toast';
import { RoleField } from './RoleField';

export function InviteUserScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const invitation = useApiMutation(['invitations'], inviteUser);
  const form = useSchemaForm({
    initialValues: { email: '', role: 'operator', language: useLanguage() },
    schema: invitationRequestSchema,
    onSubmit: async (request) => {
      await invitation.mutateAsync(request);
      showToast('success', t('members.invitationSent'), request.email);
      closeScreen();
    },
  });

  return (
    <Screen title={t('members.invite')} live>
      <RecordForm form={form} submitLabel={t('members.sendInvitation')}>
        <EmailField autoComplete="off" />
        <RoleField />
        <FormPickerField name="language" label={t('members.language')} options={LANGUAGE_OPTIONS} />
      </RecordForm>
    </Screen>
  );
}
