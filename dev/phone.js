// The entry point of debug builds for a phone or simulator.
import { registerApp } from '../src/native/registerApp';
import { createNativeServices } from '../src/native/services';
import App from '../App';

registerApp(App, createNativeServices);
