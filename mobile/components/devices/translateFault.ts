import { isDerivedFault } from '@fanstead/domain/devices/faults';
import type { TFunction } from 'i18next';

/** Translates a fault that the server derived. A controller's own fault text is returned unchanged. */
export function translateFault(t: TFunction, fault: string): string {
  return isDerivedFault(fault) ? t(`faults.${fault}`) : fault;
}
