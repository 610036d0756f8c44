import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/components/common/AddButton';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryState } from '@/components/common/QueryState';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { TeamIllustration } from '@/components/illustrations/TeamIllustration';
import { useInvitations, useMembers } from '@/hooks/useMembers';
import { useCanManage, usePermission } from '@/hooks/usePermission';
import { InvitationList } from './InvitationList';
import { MemberCard } from './MemberCard';

function MemberList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useCanManage();
  const membersQuery = useMembers();
  const invitationsQuery = useInvitations();

  return (
    <>
      <QueryState query={membersQuery}>
        {(members) => (
          <RecordList
            records={members}
            getKey={({ userId }) => userId}
            renderRecord={(member) => (
              <MemberCard
                member={member}
                action={
                  <IconButton
                    icon="pencil"
                    label={t('members.editNamed', { name: member.displayName })}
                    background="surface"
                    disabled={!canManage}
                    onPress={() => navigation.navigate('MemberForm', { member })}
                  />
                }
              />
            )}
            onRefresh={() => Promise.all([membersQuery.refetch(), invitationsQuery.refetch()])}
            footer={
              <QueryState query={invitationsQuery} skeleton={null}>
                {(invitations) => <InvitationList invitations={invitations} />}
              </QueryState>
            }
            hasAddButton
          />
        )}
      </QueryState>
      <AddButton label={t('members.invite')} disabled={!canManage} onPress={() => navigation.navigate('InviteUser')} />
    </>
  );
}

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  // Another admin can change the user's role while this screen is open.
  const isAdmin = usePermission('manage');
  return (
    <Screen title={t('members.title')} live>
      {isAdmin ? (
        <MemberList />
      ) : (
        <EmptyState illustration={TeamIllustration} title={t('errors.forbidden')} message={t('members.adminsOnly')} />
      )}
    </Screen>
  );
}
