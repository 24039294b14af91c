import { closeABathroom, findTheBathroom } from './journeys/closing';
import { test } from './support/test';

test('a bathroom is measured, agreed, signed and changed, and is right after a reload', async ({
  page,
  user,
}) => {
  test.slow();
  await page.goto('./');
  await closeABathroom(user);
  await page.goto('./');
  await findTheBathroom(user);
});
