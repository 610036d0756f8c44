import { profileChangesSchema } from '@fanstead/domain/schemas/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayNameField } from '@/components/auth/accountFields';
import { Notice } from '@/components/common/Notice';
import { RecordForm } from '@/components/common/RecordForm';
import { Screen } from '@/components/common/Screen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUser } from '@/hooks/useSession';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import type { ScreenProps } from '@/navigation/types';

export function ChangeNameScreen({ navigation }: ScreenProps<'ChangeName'>): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const profileUpdate = useUpdateProfile({ showsErrorInline: true });
  const form = useSchemaForm({
    initialValues: { displayName },
    schema: profileChangesSchema,
    onSubmit: async (changes) => {
      await profileUpdate.mutateAsync(changes);
      navigation.goBack();
    },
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
