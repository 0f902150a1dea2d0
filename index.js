import { registerApp } from './src/native/registerApp';
import { createNativeServices } from './src/native/services';
import App from './App';

registerApp(App, createNativeServices);
