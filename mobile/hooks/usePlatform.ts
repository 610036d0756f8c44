import type { PlatformServices } from '@/services/platform/platformServices';
import { useSessionScope } from './useSessionScope';

export function usePlatform(): PlatformServices {
  return useSessionScope().platform;
}
