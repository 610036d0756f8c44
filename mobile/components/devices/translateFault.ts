import { DERIVED_FAULTS } from '@fanstead/domain/devices/faults';
import type { TFunction } from 'i18next';

/** Translates a fault that the server derived. A controller's own fault text is returned unchanged. */
export function translateFault(t: TFunction, fault: string): string {
  const derivedFault = DERIVED_FAULTS.find((code) => code === fault);
  return derivedFault ? t(`faults.${derivedFault}`) : fault;
}
