import {AppRegistry} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/services/native/createNativeServices';

const services = createNativeServices();

const NativeApp = () => (
  <SafeAreaProvider>
    <App services={services} />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(appName, () => NativeApp);
