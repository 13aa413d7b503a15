import { SERVER_URL } from '@env';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { nativeDevices } from './src/native';

if (!SERVER_URL) {
  throw new Error('Set SERVER_URL in .env before building the app.');
}

const devices = nativeDevices({ serverUrl: SERVER_URL });
const Baytill = () => <App devices={devices} />;

AppRegistry.registerComponent(name, () => Baytill);
