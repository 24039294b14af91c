// The app cannot read its migrations from disk, so they are bundled as one JSON array.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const folder = 'src/store/migrations';
const migrations = readdirSync(folder)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(`${folder}/${name}`, 'utf8'));

writeFileSync(`${folder}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);
