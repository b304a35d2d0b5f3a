import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { keepInstalled } from './src/platform/install';

registerRootComponent(App);
keepInstalled();
