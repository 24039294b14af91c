// First, so that in a browser SQLite's worker starts up while the app's own code does.
import 'expo-sqlite';

import { registerRootComponent } from 'expo';

import App from '@/app/app';

registerRootComponent(App);
