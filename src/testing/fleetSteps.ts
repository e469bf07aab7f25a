import type { ApiClient } from '@/api/apiClient';

import { buildDashboard, TODAY } from './fleetFixtures';
import { renderApp } from './renderApp';
import { createTestDevice } from './testDevice';

/** Every list is empty unless `handlers` fills it. */
export async function openManagerHome(handlers: Partial<ApiClient> = {}) {
  const device = createTestDevice();
  const emptyPage = { items: [], nextCursor: null, openCount: 0, today: TODAY };
  const defaultHandlers: Partial<ApiClient> = {
    getDashboard: async () => buildDashboard(),
    listTruckOverviews: async () => emptyPage,
    listDeletedTrucks: async () => emptyPage,
    listChecklists: async () => emptyPage,
    listMembers: async () => emptyPage,
    listHistory: async () => emptyPage,
    listDefects: async () => emptyPage,
    getPhotoUrl: async (id, size) => ({ url: `https://example.com/${id}/${size}`, headers: {} }),
  };
  Object.assign(device.api.handlers, defaultHandlers, handlers);
  await renderApp(device, device.manager);
  return device;
}
