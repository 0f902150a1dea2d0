import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';

/**
 * Registers the root component. The native project passes `apiUrl`, a build
 * setting, as an initial property.
 *
 * @param {import('react').ComponentType<{ services: object }>} App
 * @param {(apiUrl: string) => import('./services').Services} createServices
 */
export function registerApp(App, createServices) {
  function Root({ apiUrl }) {
    const [services] = useState(() => createServices(apiUrl));
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
