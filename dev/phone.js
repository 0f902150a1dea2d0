// The entry point of debug builds for a phone or simulator.
import { registerApp } from '../src/native/registerApp';
import { createNativeServices } from '../src/native/services';
import App from '../App';
import { createFakeBilling } from './fakeBilling';

registerApp(App, apiUrl => {
  const services = createNativeServices(apiUrl);
  return { ...services, billing: createFakeBilling(services.storage) };
});
