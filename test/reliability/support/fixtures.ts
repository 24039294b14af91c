import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

export const fixturePath = (version) => `test/reliability/fixtures/version-${version}.backup.gz`;

/** A backup of a populated business, as the app made it at that version of the schema. */
export const readFixture = (version) =>
  new Uint8Array(gunzipSync(readFileSync(fixturePath(version))));
