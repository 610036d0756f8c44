import { invitationCodeSchema } from '@fanstead/domain/schemas/member';
import { FormikProvider } from 'formik';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/common/FormScreen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { InvitationIllustration } from '@/components/illustrations/InvitationIllustration';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/types';
import { previewInvitation } from '@/services/accountApi';
import { normalizeDigits } from '@/utils/parseDecimal';
import { CodeField } from './accountFields';
import { FormIntroduction } from './FormIntroduction';
import { JoinCompanyForm } from './JoinCompanyForm';

export function AcceptInvitationScreen({ route }: ScreenProps<'AcceptInvitation'>): ReactElement {
  const { t } = useTranslation();
  const linkCode = route.params?.code;
  const preview = useApiMutation([], previewInvitation);
  const form = useSchemaForm({
    initialValues: { code: linkCode ?? '' },
    schema: invitationCodeSchema,
    toRequest: ({ code }) => ({ code: normalizeDigits(code) }),
    onSubmit: ({ code }) => preview.mutateAsync(code),
  });

  const { submitForm } = form;
  useEffect(() => {
    if (linkCode) void submitForm();
  }, [linkCode, submitForm]);

  if (preview.isSuccess) return <JoinCompanyForm code={preview.variables} invitation={preview.data} />;
  return (
    <FormScreen>
      <FormIntroduction
        illustration={InvitationIllustration}
        title={t('invitation.title')}
        message={t('invitation.message')}
      />
      <FormikProvider value={form}>
        <CodeField returnKeyType="go" onSubmitEditing={submitForm} />
        <SubmitButton label={t('common.next')} variant="gradient" />
      </FormikProvider>
    </FormScreen>
  );
}
