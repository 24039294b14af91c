// A console.error fails its test. A test that provokes one on purpose mocks console.error.
import { format } from 'node:util';

const logged = [];
console.error = (...args) => logged.push(new Error(`console.error: ${format(...args)}`));

afterEach(() => {
  const [first] = logged.splice(0);
  if (first) throw first;
});
