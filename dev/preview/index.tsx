import '@expo/metro-runtime';
import { App } from '@fanstead/mobile/App';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { applyStoredDirection, browserPlatform, subscribeToEvents } from './browserPlatform';
import { ignoreLibraryWarnings } from './ignoreLibraryWarnings';
import { RESTART_EVENT_NAME } from './restartEvent';
import './preview.css';

function PreviewApp(): ReactElement {
  const [restartCount, setRestartCount] = useState(0);
  useEffect(() => subscribeToEvents([RESTART_EVENT_NAME], () => setRestartCount((count) => count + 1)), []);
  // react-native-web resolves `start` and `end` from the nearest `dir` prop, which React Native's types lack.
  const directionProps = { dir: document.dir };
  return (
    <View key={restartCount} testID={`restart-${restartCount}`} style={{ flex: 1 }} {...directionProps}>
      <App platform={browserPlatform} />
    </View>
  );
}

ignoreLibraryWarnings();
applyStoredDirection();
registerRootComponent(PreviewApp);
