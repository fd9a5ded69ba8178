import { createDeviceServices } from './src/device/device-services';
import { registerApp } from './src/register-app';

registerApp(createDeviceServices());
