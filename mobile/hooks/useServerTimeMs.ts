import { selectServerTimeMs } from '@/store/clockSlice';
import { useAppSelector } from '@/store/hooks';

/** Renders the component each second, so call it in the smallest component that shows the time. */
export function useServerTimeMs(): number {
  return useAppSelector(selectServerTimeMs);
}
