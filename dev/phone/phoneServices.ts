import { DeviceDateInput } from '@/services/datePicker/DeviceDateInput';
import { deviceDocumentExporter } from '@/services/documents/deviceDocumentExporter';
import { createDeviceNfcReader } from '@/services/nfc/deviceNfcReader';
import type { NfcReader } from '@/services/nfc/nfcReader';
import { devicePhotoFiles } from '@/services/photoFiles/devicePhotoFiles';
import { secureTokenStorage } from '@/services/storage/secureTokenStorage';
import type { PlatformServices } from '@dev/simulator/createSimulation';
import type { SimulatedDevice } from '@dev/simulator/simulatedDevice';
import { createPassiveTagReader } from '@dev/standIns/nfc/passiveTagReader';

export function createPhoneServices(device: SimulatedDevice): PlatformServices {
  const passiveTagReader = createPassiveTagReader(createDeviceNfcReader(), device.clock);
  const getReader = (): NfcReader =>
    device.store.getState().usesPassiveTag ? passiveTagReader : device.nfcReader;

  return {
    nfcReader: {
      connect: (options) => getReader().connect(options),
      openSettings: () => getReader().openSettings(),
    },
    photoFiles: devicePhotoFiles,
    tokenStorage: secureTokenStorage,
    documentExporter: deviceDocumentExporter,
    DateInput: DeviceDateInput,
    crashReporter: { setUserId: () => undefined, recordError: (error) => console.error(error) },
  };
}
