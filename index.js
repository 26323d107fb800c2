import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceAdapters } from './src/native';

const apiUrl = process.env.DANDALI_API_URL;
const deviceAdapters = createDeviceAdapters({ apiUrl });

function Root() {
  return <App deviceAdapters={deviceAdapters} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
