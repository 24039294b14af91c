export * from './history';
export * from './backup';
export * from './documents';
export * from './ordering';
export * from './pricelists';
export * from './projects';
export * from './rooms';
export * from './settings';
