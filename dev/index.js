import { App } from '@embossa/mobile/App.js';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { DevPanel } from './panel/DevPanel.js';
import { createBrowserServices } from './standIns/device/index.js';

// The browser tests share one build among several servers, and set the global to choose theirs.
const services = createBrowserServices(window.EMBOSSA_API_URL ?? process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(function BrowserApp() {
  return <App services={services} />;
});
createRoot(document.getElementById('panel')).render(<DevPanel services={services} />);
