import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from './App';
import { runBackgroundWork } from './lib/background-work';
import { defineBackgroundTask } from './lib/device/expo-background-task';
import { expoDeviceServices } from './lib/device/expo-services';

// The system can launch the task without mounting any component, so it is defined here.
defineBackgroundTask(() => runBackgroundWork(expoDeviceServices));

function PhoneApp(): ReactNode {
  return <App services={expoDeviceServices} />;
}

registerRootComponent(PhoneApp);
