import { SENTRY_DSN, SERVER_URL } from '@env';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { nativeDevices } from './src/native';

if (!SERVER_URL?.startsWith(__DEV__ ? 'http' : 'https://')) {
  throw new Error('Set SERVER_URL in .env before building the app. A release build needs https.');
}

const devices = nativeDevices({ serverUrl: SERVER_URL, sentryDsn: SENTRY_DSN });
const Baytill = () => <App devices={devices} />;

AppRegistry.registerComponent(name, () => Baytill);
