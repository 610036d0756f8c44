import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from './App';
import { createNativePlatform } from './services/platform/nativePlatform';

const platform = createNativePlatform();

function NativeApp(): ReactElement {
  return <App platform={platform} />;
}

registerRootComponent(NativeApp);
