import { exportApp } from './lib/expo';

exportApp(['android', 'ios'], 'build/native');
