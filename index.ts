import { registerRootComponent } from 'expo';
import { createApp } from '@/bootstrap/createApp';
import { createDeviceServices, readApiUrl } from '@/services/device/createDeviceServices';

registerRootComponent(createApp(createDeviceServices(readApiUrl())));
