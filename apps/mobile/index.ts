import { registerRootComponent } from 'expo';

import './global.css';
import { App } from './src/App';
import './src/configs/fonts';

registerRootComponent(App);
