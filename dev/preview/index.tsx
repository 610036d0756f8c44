import '@expo/metro-runtime';
import { App } from '@fanstead/mobile/App';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { applyStoredDirection, browserPlatform } from './browserPlatform';
import './preview.css';

function PreviewApp(): ReactElement {
  return <App platform={browserPlatform} />;
}

applyStoredDirection();
registerRootComponent(PreviewApp);
