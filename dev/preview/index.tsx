import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { App } from '@/App';
import { useDirection } from '@/hooks/app/useDirection';
import { previewServices } from './preview-services';
import './preview.css';

// NetInfo listens to Chromium's connection API, which reports nothing when only the status changes.
for (const eventName of ['online', 'offline']) {
  window.addEventListener(eventName, () => {
    (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
  });
}

// react-native-web always reports a screen reader, which would keep the player's controls shown.
AccessibilityInfo.isScreenReaderEnabled = async () => false;

/** react-native-web resolves start and end from `dir`, not from the `direction` style. */
function DirectionRoot({ children }: { children: ReactNode }): ReactNode {
  const webProps = { dir: useDirection() };
  return (
    <View style={{ flex: 1 }} {...webProps}>
      {children}
    </View>
  );
}

function PreviewApp(): ReactNode {
  return (
    <DirectionRoot>
      <App services={previewServices} />
    </DirectionRoot>
  );
}

registerRootComponent(PreviewApp);
