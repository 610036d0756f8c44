import type { Member } from '@fanstead/domain/schemas/member';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { ListCard } from '@/components/common/ListCard';
import { useUser } from '@/hooks/useSession';
import { RoleBadge } from './RoleBadge';

export function MemberCard({ member, action }: { member: Member; action?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <ListCard
      picture={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={member.email}
      badge={
        <>
          <RoleBadge role={member.role} />
          {member.userId === user.id && <Badge tone="success" label={t('members.you')} />}
        </>
      }
      action={action}
    />
  );
}
