import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { keepInstalled } from './src/platform/install';
import { logUncaughtErrors } from './src/platform/uncaught';

logUncaughtErrors();
registerRootComponent(App);
keepInstalled();
