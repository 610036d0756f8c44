import { roleChangeSchema } from '@fanstead/domain/schemas/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { RecordForm } from '@/components/common/RecordForm';
import { Screen } from '@/components/common/Screen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { changeRole, removeMember } from '@/services/companyApi';
import { MemberCard } from './MemberCard';
import { RoleField } from './RoleField';

export function MemberFormScreen({ navigation, route }: ScreenProps<'MemberForm'>): ReactElement {
  const { t } = useTranslation();
  const { member } = route.params;
  const { userId, displayName: name } = member;
  const isOwnMembership = userId === useUser().id;
  const removalKind = isOwnMembership ? 'leave' : 'remove';
  const roleChange = useApiMutation(['members'], changeRole);
  const form = useSchemaForm({
    initialValues: { role: member.role },
    schema: roleChangeSchema,
    onSubmit: async ({ role }) => {
      await roleChange.mutateAsync({ userId, role });
      if (navigation.isFocused()) navigation.popTo(isOwnMembership && role !== 'admin' ? 'Profile' : 'Members');
    },
  });

  return (
    <Screen title={t('members.edit')} live>
      <RecordForm
        form={form}
        deletion={{
          label: t(`members.${removalKind}`),
          name,
          title: t(`members.${removalKind}Title`, { name }),
          message: t(`members.${removalKind}Message`),
          invalidates: ['members'],
          sendRequest: (api) => removeMember(api, userId),
          onDeleted: navigation.goBack,
        }}
      >
        <MemberCard member={member} />
        <RoleField />
        {isOwnMembership && form.dirty && <Notice tone="warning" message={t('members.selfDemotion')} />}
      </RecordForm>
    </Screen>
  );
}
