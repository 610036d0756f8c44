import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { loadAppServices, type AppServices } from '@/services/appServices';
import type { PlatformServices } from '@/services/platform/platformServices';
import { fontSources } from '@/theme/fonts';

/** Returns null, and keeps the splash screen visible, until the fonts and the stored session are loaded. */
export function useAppStartup(platform: PlatformServices): AppServices | null {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [loadedServices, setLoadedServices] = useState<AppServices | null>(null);
  // The system font replaces a font that failed to load.
  const services = areFontsLoaded || fontError !== null ? loadedServices : null;

  useEffect(() => {
    void loadAppServices(platform).then(setLoadedServices);
  }, [platform]);

  useEffect(() => {
    if (services === null) return;
    services.platform.hideSplash();
    return services.serverClock.startTicking();
  }, [services]);

  return services;
}
