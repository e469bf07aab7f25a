import { createElement } from 'react';
import { TextInput } from 'react-native';

import type { AppServices } from '@/services/appServices';
import { FakeApi } from '@dev/fakeApi/fakeApi';
import { AdjustableClock } from '@dev/standIns/adjustableClock';
import { createSimulatedCamera } from '@dev/standIns/camera/simulatedCamera';
import { InMemoryKeyValueStorage } from '@dev/standIns/inMemoryKeyValueStorage';
import { InMemoryPhotoFiles } from '@dev/standIns/inMemoryPhotoFiles';
import { InMemoryTokenStorage } from '@dev/standIns/inMemoryTokenStorage';
import { SimulatedNfcReader } from '@dev/standIns/nfc/simulatedNfcReader';
import { SimulatedTruckModule } from '@dev/standIns/nfc/simulatedTruckModule';
import { SwitchableConnectivity } from '@dev/standIns/switchableConnectivity';

import { buildAccount, buildSnapshot, buildTruck, START_TIME } from './fixtures';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A phone with stand-in services, at a site with two trucks, two drivers and a manager. */
export function createTestDevice() {
  const clock = new AdjustableClock({ getTime: () => START_TIME });
  const records = {
    driver: buildAccount(),
    otherDriver: buildAccount({ id: 'driver-2', displayName: 'Piotr Nowak' }),
    manager: buildAccount({
      id: 'manager-1',
      displayName: 'Maya Lindqvist',
      membership: { role: 'manager', active: true },
    }),
    truck: buildTruck(),
    otherTruck: buildTruck({ id: 'truck-2', fleetNumber: 'FL-08', nfcModuleId: 'module-2' }),
    snapshot: buildSnapshot(),
  };
  const api = new FakeApi();
  api.accounts = [records.driver, records.otherDriver, records.manager];
  api.trucks = [records.truck, records.otherTruck];
  api.snapshots = [records.snapshot];

  let uuidCount = 0;
  const services = {
    createApiClient: api.createClient,
    connectToLiveEvents: api.connectToLiveEvents,
    nfcReader: new SimulatedNfcReader(),
    camera: createSimulatedCamera(),
    photoFiles: new InMemoryPhotoFiles(),
    keyValueStorage: new InMemoryKeyValueStorage(),
    tokenStorage: new InMemoryTokenStorage(),
    documentExporter: {
      sharePdf: jest.fn(),
      printPdf: jest.fn(),
      shareCsv: jest.fn(),
      downloadPhoto: jest.fn(),
    },
    DateInput: ({ accessibilityLabel, value, onChange }) =>
      createElement(TextInput, { accessibilityLabel, value, onChangeText: onChange }),
    connectivity: new SwitchableConnectivity(),
    clock,
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    createUuid: () => `uuid-${(uuidCount += 1)}`,
  } satisfies AppServices;

  return {
    ...records,
    ...services,
    services,
    api,
    truckModule: new SimulatedTruckModule({ moduleId: records.truck.nfcModuleId, clock }),
    otherTruckModule: new SimulatedTruckModule({ moduleId: records.otherTruck.nfcModuleId, clock }),

    setOnline(isOnline: boolean) {
      api.isOffline = !isOnline;
      services.connectivity.setConnected(isOnline);
    },
  };
}
