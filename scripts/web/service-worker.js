/* global APP_FILES -- listed by the build */
import { precacheAndRoute } from 'workbox-precaching';

precacheAndRoute(APP_FILES, { ignoreURLParametersMatching: [/.*/] });

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('message', ({ data }) => {
  if (data === 'take-over') self.skipWaiting();
});
