import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { expoDependencies } from '../src/device/expo/dependencies';
import { createBrowserDependencies } from './browser/dependencies';

const dependencies = Platform.OS === 'web' ? createBrowserDependencies() : expoDependencies;

registerRootComponent(() => <App dependencies={dependencies} />);
