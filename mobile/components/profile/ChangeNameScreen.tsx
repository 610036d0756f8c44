import { profileChangesSchema } from '@fanstead/domain/schemas/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayNameField } from '@/components/auth/accountFields';
import { Notice } from '@/components/common/Notice';
import { RecordForm } from '@/components/common/RecordForm';
import { Screen } from '@/components/common/Screen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUser } from '@/hooks/useSession';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';

export function ChangeNameScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { displayName } = useUser();
  const profileUpdate = useUpdateProfile({ showsErrorInline: true });
  const form = useSchemaForm({
    initialValues: { displayName },
    schema: profileChangesSchema,
    onSubmit: (changes) => profileUpdate.mutateAsync(changes, { onSuccess: closeScreen }),
  });

  return (
    <Screen title={t('profile.changeName')} live>
      <RecordForm form={form}>
        <DisplayNameField autoFocus returnKeyType="done" onSubmitEditing={form.submitForm} />
        <Notice message={t('profile.nameHint')} />
      </RecordForm>
    </Screen>
  );
}
