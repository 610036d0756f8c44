import type { Option } from '@/components/common/option';
import { useBarns } from '@/hooks/useBarns';

/** Returns the options of a barn picker. `defaultBarnId` is null unless the company has exactly one barn. */
export function useBarnOptions(): { barnOptions: Option<string>[]; defaultBarnId: string | null } {
  const barnOptions = (useBarns().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const onlyOption = barnOptions.length === 1 ? barnOptions[0] : undefined;
  return { barnOptions, defaultBarnId: onlyOption?.value ?? null };
}
