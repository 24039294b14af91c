import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { randomFrom } from '@test/reliability/support/random';

import { SCRAWL } from '../pages/on-site';
import { startingBusiness } from './business';
import { chooser } from './choose';
import { installWanderer } from './in-page';
import { INVARIANTS } from './invariants';
import { screenReader } from './screen';
import { mirrorAt } from './stored';

const TABLET = { width: 1180, height: 820 };
/** The wanderer opens one of its jobs this often, or it would stay long in the corners of the app. */
const STEPS_ON_A_JOB = 65;

/** Takes `length` random steps, and throws with the whole trail at the first broken invariant. */
export async function walk({ page, user, faults, seed, length, checks, folder }) {
  mkdirSync(folder, { recursive: true });
  const random = randomFrom(seed);
  const stored = mirrorAt(join(folder, 'stored.db'));
  const readScreen = await screenReader();
  const choose = chooser(seed);
  const invariants = checks.map((name) => [name, INVARIANTS[name]()]);

  if (seed % 4 === 0) await page.setViewportSize(TABLET);
  page.on('dialog', (leaving) => leaving.accept());
  await page.goto('./');
  // Some walks are a new user's, who starts with nothing.
  const addresses = seed % 7 === 0 ? [] : await restoreBusiness(user, random, folder);
  await page.addInitScript(installWanderer, seed);
  await user.restart();

  const fromOutside = {
    restart: () => user.restart(),
    open: ({ name }) => page.goto(`./?/${name}`),
    draw: ({ name }) => user.draw(name, SCRAWL),
  };
  async function perform(action) {
    await fromOutside[action.kind]?.(action);
    const inPage = action.kind in fromOutside ? { kind: 'look' } : action;
    const answer = await page.evaluate(`takeStep(${JSON.stringify(inPage)})`);
    const { held, screen, changes } = JSON.parse(answer);
    await stored.update(changes);
    const tables = stored.tables();
    return { action, held, tables, screen: readScreen(screen, tables.settings[0].language) };
  }

  const trail = [];
  let now = await perform({ kind: 'look' });
  let last;
  try {
    for (let step = 0; step < length; step++) {
      const action =
        addresses.length > 0 && step % STEPS_ON_A_JOB === 0
          ? { kind: 'open', name: random.pick(addresses) }
          : choose({ ...now, last });
      trail.push(`${String(step + 1).padStart(4)}  ${now.screen.route}: ${describe(action)}`);
      [last, now] = [now, await perform(action)];
      for (const [name, check] of invariants) {
        const broken = await check({ action, before: last, after: now, read: stored.read, faults });
        if (broken) throw new Error(`${name}: ${broken}`);
      }
    }
  } catch (error) {
    const replay = `WANDER_SEED=${seed} WANDER_STEPS=${trail.length} npm run e2e -- wander`;
    const where = `Seed ${seed}, step ${trail.length}, now on ${now.screen.route}`;
    error.message = [error.message, where, '', ...trail, '', `Replay: ${replay}`].join('\n');
    // For the picture of the failure.
    await page.evaluate("document.documentElement.style.opacity = ''").catch(() => undefined);
    throw error;
  }
  if (process.env.WANDER_TRAIL) console.log([`Seed ${seed}`, ...trail].join('\n'));
}

async function restoreBusiness(user, random, folder) {
  const { backup, addresses } = await startingBusiness(random, folder);
  await user.tapAndPick('Restore a backup', backup);
  await user.tap('Restore');
  await user.see(/^Backup restored/);
  return addresses;
}

function describe({ kind, name, text, then }) {
  if (kind === 'type') return `type "${text}" in ${name}, then ${then}`;
  return kind === 'back' ? "the browser's Back" : [kind, name].join(' ').slice(0, 100);
}
