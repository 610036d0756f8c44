import type { TFunction } from 'i18next';
import { showToast } from '@/services/toast';

export function showAddedToast(t: TFunction, deviceCount: number): void {
  showToast('success', t('deviceSetup.added', { deviceCount }), t('deviceSetup.addedDetail'));
}
