import { App } from '@fragrant-path/frontend/src/app/App';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SandboxPanel } from './SandboxPanel';
import { useSandboxStore } from './sandboxState';
import { devServices } from './services';

function DevApp(): ReactElement {
  const [isSandboxLoaded, setIsSandboxLoaded] = useState(false);
  useEffect(() => {
    void Promise.resolve(useSandboxStore.persist.rehydrate()).then(() => setIsSandboxLoaded(true));
  }, []);
  return (
    <SafeAreaProvider>
      {isSandboxLoaded && <App services={devServices} />}
      {isSandboxLoaded && <SandboxPanel />}
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
