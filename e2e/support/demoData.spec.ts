import { DEMO_DRIVER, DEMO_MANAGER } from '@dev/demo/demoLogins';
import { loadDemoData } from '@dev/demo/loadDemoData';
import { getData, signIn } from '@dev/seeding/apiUser';

import { expect, test } from './fixtures';
import { API_URL } from './settings';

async function loadUntilFirstPhotoUpload() {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = (request) =>
    request instanceof Request && request.url.endsWith('/photos')
      ? Promise.reject(new Error('Interrupted'))
      : originalFetch(request);
  try {
    await loadDemoData(API_URL);
  } finally {
    globalThis.fetch = originalFetch;
  }
}

test('a second load completes an interrupted load of the demo data', async () => {
  test.slow();
  await expect(loadUntilFirstPhotoUpload()).rejects.toThrow('Interrupted');

  await loadDemoData(API_URL);

  const manager = await signIn(API_URL, DEMO_MANAGER);
  expect(await getData(manager.api.GET('/dashboard'))).toMatchObject({
    truckCount: 24,
    publishedChecklistCount: 4,
    openDefectCount: 4,
    lockedOutTrucks: [{ fleetNumber: 'FL-07' }],
  });
  const driver = await signIn(API_URL, DEMO_DRIVER);
  expect(await getData(driver.api.GET('/me'))).toMatchObject({
    organisation: { name: 'Demo Warehouse' },
  });
});
