import type { Floor } from '@fanstead/domain/schemas/barn';
import type { TFunction } from 'i18next';

/** A label that is only a number, like that of a new barn's floor, is shown as "Floor 1". */
export function formatFloorLabel(t: TFunction, { label }: Floor): string {
  return /^-?\d{1,3}$/.test(label) ? t('floors.numbered', { number: Number(label) }) : label;
}
