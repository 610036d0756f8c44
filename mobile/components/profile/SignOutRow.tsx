import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconRow } from '@/components/common/IconRow';
import { useSession } from '@/hooks/useSession';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconRow icon="log-out-outline" label={t('profile.signOut')} destructive onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        destructive
        worksOffline
        onConfirm={() => void signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
