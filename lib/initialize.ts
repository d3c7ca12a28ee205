import './i18n';
import { trimQueryCache } from './api/query-client';
import { trackConnectivity } from './connectivity';
import { type DeviceServices, setDeviceServices } from './device/services';
import { restoreSession } from './session/store';
import { settingsStore } from './settings';
import { openDatabase } from './storage/database';

const initializations = new WeakMap<DeviceServices, Promise<void>>();

async function loadStoredState(services: DeviceServices): Promise<void> {
  setDeviceServices(services);
  trackConnectivity();
  await Promise.all([settingsStore.persist.rehydrate(), openDatabase()]);
  await restoreSession();
  void trimQueryCache();
}

/** Loads the settings, database and session once, for both the screens and the background task. */
export function initializeApp(services: DeviceServices): Promise<void> {
  let initialization = initializations.get(services);
  if (!initialization) {
    initialization = loadStoredState(services);
    initializations.set(services, initialization);
    initialization.catch(() => initializations.delete(services));
  }
  return initialization;
}
