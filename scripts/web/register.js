// A new version downloads in the background and waits. It takes over at the next launch or
// reload, and never while someone is typing.
const workers = navigator.serviceWorker;

workers?.getRegistration().then((registration) => {
  if (!registration?.waiting || !workers.controller) return;
  workers.addEventListener('controllerchange', () => location.reload());
  registration.waiting.postMessage('take-over');
});

// Without a worker, as in some private windows, the app still runs while the host is reachable.
addEventListener('load', () => workers?.register('./service-worker.js').catch(console.warn));
