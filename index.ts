import { registerRootComponent } from 'expo';

import { App, start } from '@/app/App';

// Storage is read while React sets up, not after.
void start();
registerRootComponent(App);
