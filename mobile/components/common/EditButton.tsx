import type { ReactElement } from 'react';
import { useIsOnline } from '@/hooks/useConnection';
import { usePermission } from '@/hooks/usePermission';
import { IconButton } from './IconButton';

/** The pencil in a header. Only an admin sees it, and it is disabled while offline. */
export function EditButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement | null {
  const isAdmin = usePermission('manage');
  const isOnline = useIsOnline();
  return isAdmin ? <IconButton icon="pencil" label={label} disabled={!isOnline} onPress={onPress} /> : null;
}
