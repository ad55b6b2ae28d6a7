// Polyfills crypto.getRandomValues, so it must load before uuid.
import 'react-native-get-random-values';
import './src/theme/global.css';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createDeviceServices } from './device/services';
import { App } from './src/app/App';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
