import type { Invitation } from '@fanstead/domain/schemas/member';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '@/components/common/DeleteDialog';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { cancelInvitation } from '@/services/companyApi';
import { InvitationCard } from './InvitationCard';

export function InvitationList({ invitations }: { invitations: Invitation[] }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const cancellation = useApiMutation(['invitations'], cancelInvitation);
  const [selectedInvitation, setSelectedInvitation] = useState<Invitation | null>(null);

  function openDialog(invitation: Invitation): void {
    cancellation.reset();
    setSelectedInvitation(invitation);
  }

  function closeDialog(): void {
    setSelectedInvitation(null);
  }

  return (
    <>
      {invitations.length > 0 && <SectionLabel label={t('members.invitations')} />}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} onCancel={() => openDialog(invitation)} />
      ))}
      <DeleteDialog
        visible={selectedInvitation !== null}
        title={t('members.withdrawTitle')}
        message={t('members.withdrawMessage', { email: selectedInvitation?.email })}
        confirmLabel={t('members.withdraw')}
        cancelLabel={t('members.keepInvitation')}
        loading={cancellation.isPending}
        error={cancellation.error && getErrorMessage(cancellation.error)}
        onConfirm={() => selectedInvitation && cancellation.mutate(selectedInvitation.id, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}
