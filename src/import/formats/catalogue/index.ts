export * from './catalogue';
export { fileOfBytes, isCatalogue, openCatalogue } from './open';
export * from './preview';
