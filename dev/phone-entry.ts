import Storage from 'expo-sqlite/kv-store';

import { createDeviceServices } from '../src/device/device-services';
import { registerApp } from '../src/register-app';
import { createFakePurchaseService } from './fakes/fake-purchase-service';

const purchases = createFakePurchaseService({
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
});

registerApp({ ...createDeviceServices(), purchases });
