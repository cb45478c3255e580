import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { expoDependencies } from './src/device/expo/dependencies';

registerRootComponent(() => createElement(App, { dependencies: expoDependencies }));
