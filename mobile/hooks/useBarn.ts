import type { Barn } from '@fanstead/domain/schemas/barn';
import { useBarns } from './useBarns';

/** Returns undefined until the barns are loaded, and after the barn's deletion. */
export function useBarn(barnId: string | undefined): Barn | undefined {
  return useBarns().data?.find(({ id }) => id === barnId);
}
