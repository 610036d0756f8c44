import '@expo/metro-runtime';
import { App } from '@fanstead/mobile/App';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyStoredDirection, browserPlatform } from './browserPlatform';
import { ignoreLibraryWarnings } from './ignoreLibraryWarnings';
import './preview.css';

function PreviewApp(): ReactElement {
  // react-native-web resolves `start` and `end` from the nearest `dir` prop, which React Native's types lack.
  const directionProps = { dir: document.dir };
  return (
    <View style={{ flex: 1 }} {...directionProps}>
      <App platform={browserPlatform} />
    </View>
  );
}

ignoreLibraryWarnings();
applyStoredDirection();
registerRootComponent(PreviewApp);
