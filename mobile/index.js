import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App.js';
import { createPhoneServices } from './services/index.js';

const services = createPhoneServices(process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, ''));

preventAutoHideAsync();
registerRootComponent(function PhoneApp() {
  return <App services={services} />;
});
