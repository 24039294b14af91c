/** A link to a deleted record shows "Not found". React logs that, since a boundary draws it. */
const NOT_FOUND = /^\w+: notFound\b/;

/**
 * Readies a browser context for the user's steps. Returns a list that grows with each error that a
 * page throws or logs, and each request to another origin.
 */
export async function watch(context, baseURL) {
  const faults = [];
  context.on('weberror', (error) => faults.push(error.error().stack ?? error.error().message));
  context.on('console', (message) => {
    if (message.type() !== 'error' || NOT_FOUND.test(message.text())) return;
    faults.push(`console.error: ${message.text()}`);
  });
  context.on('request', (request) => {
    const { origin, protocol, href } = new URL(request.url());
    if (/^(http|ws)s?:$/.test(protocol) && origin !== new URL(baseURL).origin) {
      faults.push(`Request to another origin: ${href}`);
    }
  });
  await context.addInitScript(defineSettled);
  return faults;
}

/** Runs in the page. `settled()` then waits until it has a title and storage has answered. */
export function defineSettled() {
  if (window.settled) return;
  const unanswered = new Set();
  const waiting = [];
  let asked = 0;
  function ask(question) {
    asked++;
    unanswered.add(question);
  }
  function answer(question) {
    unanswered.delete(question);
    if (unanswered.size === 0) waiting.splice(0).forEach((resume) => resume());
  }

  // SQLite lives in a worker, which answers each message under the same id.
  function onMessage({ data }) {
    if (data.type === 'workerShutdown') unanswered.clear();
    answer(data.id);
  }
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message, ...rest) {
    if (message.id !== undefined) ask(message.id);
    this.addEventListener('message', onMessage);
    postMessage.call(this, message, ...rest);
  };

  // The store also waits for what it keeps beside the database.
  for (const [prototype, method, endings] of [
    [IDBFactory.prototype, 'open', ['success', 'error']],
    [IDBDatabase.prototype, 'transaction', ['complete', 'abort']],
  ]) {
    const start = prototype[method];
    prototype[method] = function (...args) {
      const work = start.apply(this, args);
      ask(work);
      for (const ending of endings) work.addEventListener(ending, () => answer(work));
      return work;
    };
  }

  // Taken now, since a test may put the page on a clock of its own.
  const startTimer = setTimeout.bind(window);
  async function pause() {
    await new Promise((resolve) => startTimer(resolve, 1));
    // A timer can overtake a render that React has queued, and a task of this priority cannot.
    await scheduler.postTask(() => {}, { priority: 'background' });
  }
  const hasTitle = () =>
    [...document.querySelectorAll('h1')].some(
      (h1) => h1.textContent && h1.checkVisibility({ visibilityProperty: true }),
    );

  window.settled = async () => {
    // An answer leads to a render, and that render may ask again, so one quiet turn is too few.
    for (let quietTurns = 0; quietTurns < 2;) {
      const askedBefore = asked;
      if (unanswered.size > 0) await new Promise((resume) => waiting.push(resume));
      await pause();
      const isQuiet = asked === askedBefore && unanswered.size === 0 && hasTitle();
      quietTurns = isQuiet ? quietTurns + 1 : 0;
    }
  };
}
