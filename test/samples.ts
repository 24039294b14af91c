import { launchApp, see, tap } from './app';

/** From a first launch to the editor of the sample job. */
export async function openSampleEstimate() {
  await launchApp();
  await tap('Try with sample data');
  await tap('Sample bathroom refit');
  await tap(/^SAMPLE · /);
  await see('Remove wall tiles');
}
