import type { Invitation } from '@fanstead/domain/schemas/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/ListCard';
import { Notice } from '@/components/common/Notice';
import { InvitationIllustration } from '@/components/illustrations/InvitationIllustration';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { useCanManage } from '@/hooks/usePermission';
import { useServerTimeMs } from '@/hooks/useServerTimeMs';
import { resendInvitation } from '@/services/companyApi';
import { showToast } from '@/services/toast';
import { RoleBadge } from './RoleBadge';

function ExpiryBadge({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isExpired = Date.parse(expiresAt) <= useServerTimeMs();
  if (isExpired) return <Badge tone="danger" label={t('members.expired')} />;
  return <Badge label={t('members.validUntil', { date: formatDate(expiresAt) })} />;
}

export function InvitationCard({
  invitation,
  onCancel,
}: {
  invitation: Invitation;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const canManage = useCanManage();
  const resend = useApiMutation(['invitations'], resendInvitation);
  const { id, email, role, expiresAt } = invitation;

  return (
    <ListCard
      picture={<InvitationIllustration size={48} />}
      title={email}
      badge={
        <>
          <RoleBadge role={role} />
          <ExpiryBadge expiresAt={expiresAt} />
        </>
      }
    >
      {resend.error && <Notice tone="danger" message={getErrorMessage(resend.error)} />}
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('members.resend')}
          variant="outline"
          compact
          className="grow"
          disabled={!canManage}
          loading={resend.isPending}
          onPress={() =>
            resend.mutate(id, { onSuccess: () => showToast('success', t('members.invitationSent'), email) })
          }
        />
        <Button
          label={t('members.withdraw')}
          variant="cancel"
          compact
          className="grow"
          disabled={!canManage}
          onPress={onCancel}
        />
      </View>
    </ListCard>
  );
}
