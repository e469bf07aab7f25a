import type { ApiClient } from '@/api/apiClient';
import { ApiError, NetworkError } from '@/api/apiError';
import type { ApiCredential } from '@/api/httpClient';
import type { Account, Truck } from '@/api/schema';
import type { AppServices } from '@/services/appServices';
import type { NfcConnection } from '@/services/nfc/nfcReader';
import { loadRuntime, type Runtime, startRuntime } from '@/workflows/runtime';
import { createSimulatedConnection } from '@dev/standIns/nfc/simulatedConnection';

import { waitForTimer } from '../testRuntime';
import type { Environment } from './environment';
import { MAINTENANCE_INTERVAL_MS } from './oracle';
import type { Tap } from './scenario';

const TAG_DISCOVERY_MS = 400;
const WRITE_METHOD_PATTERN = /^(set|remove|save|delete)/;

type Method = (...parameters: unknown[]) => Promise<unknown>;
type Interceptor = (call: () => Promise<unknown>, name: string, parameters: unknown[]) => unknown;

interface ApiRequest {
  name: string;
  parameters: unknown[];
  /** The user who was signed in at its start. */
  userId: string | undefined;
}

export const CLEAN_TAP: Tap = { isOtherTruck: false, acknowledgeMode: 'after_delay' };

function interceptCalls<Service extends object>(service: Service, interceptor: Interceptor) {
  const methods = service as Record<string, Method>;
  return new Proxy(service, {
    get:
      (_target, name: string) =>
      (...parameters: unknown[]) =>
        interceptor(() => methods[name]!(...parameters), name, parameters),
  });
}

/** One run of the real runtime. After a kill, none of its I/O calls starts or returns. */
export class AppProcess {
  runtime?: Runtime;
  isKilled = false;
  nextTap = CLEAN_TAP;
  private stopRuntime?: () => void;
  private connection?: NfcConnection;
  private activeWriteCount = 0;
  private startedWriteCount = 0;
  private hasFailedWrite = false;
  private lastWriteEnd = 0;

  constructor(
    private readonly environment: Environment,
    private readonly writeDelaysMs: number[],
  ) {}

  get userId() {
    return this.runtime?.stores.account.getAccount()?.id;
  }

  async startProcess() {
    const runtime = await this.runIfAlive(() => loadRuntime(this.createServices()));
    runtime.stores.sessions.state.subscribe(({ records }) => {
      for (const { id, unlockConfirmed } of Object.values(records)) {
        if (unlockConfirmed && !this.isKilled) this.environment.oracle.recordConfirmation(id);
      }
    });
    this.runtime = runtime;
    this.stopRuntime = startRuntime(runtime);
  }

  killIfDue() {
    const { environment } = this;
    if (this.isKilled || environment.writeCount < environment.killAtWriteCount) return;
    environment.killAtWriteCount = Infinity;
    this.isKilled = true;
    this.stopRuntime?.();
    environment.oracle.recordKill(this.connection !== undefined || this.hasFailedWrite);
    void this.connection?.close();
  }

  /** No write is running, and any that failed has had the time for a retry. */
  isStorageSettled() {
    if (this.isKilled || this.activeWriteCount > 0) return false;
    this.hasFailedWrite &&= jest.now() - this.lastWriteEnd <= MAINTENANCE_INTERVAL_MS;
    return !this.hasFailedWrite;
  }

  private runIfAlive<Result>(call: () => Promise<Result>) {
    return new Promise<Result>((resolve) => {
      if (this.isKilled) return;
      const result = call();
      const deliverResult = () => this.isKilled || resolve(result);
      result.then(deliverResult, deliverResult);
    });
  }

  private createServices(): AppServices {
    const { device, phoneClock } = this.environment;
    const accessStorage: Interceptor = (call, name) =>
      this.runIfAlive(WRITE_METHOD_PATTERN.test(name) ? () => this.writeStorage(call) : call);
    return {
      ...device.services,
      clock: phoneClock,
      keyValueStorage: interceptCalls(device.keyValueStorage, accessStorage),
      tokenStorage: interceptCalls(device.tokenStorage, accessStorage),
      photoFiles: interceptCalls(device.photoFiles, accessStorage),
      createApiClient: (credential) => this.createApiClient(credential),
      nfcReader: {
        connect: () =>
          waitForTimer(TAG_DISCOVERY_MS).then(() =>
            this.runIfAlive(async () => this.connectToModule()),
          ),
        openSettings: async () => undefined,
      },
    };
  }

  private async writeStorage(write: () => Promise<unknown>) {
    const { environment, writeDelaysMs } = this;
    const delayMs = writeDelaysMs[this.startedWriteCount % writeDelaysMs.length];
    this.startedWriteCount += 1;
    this.activeWriteCount += 1;
    if (delayMs) await waitForTimer(delayMs);
    if (this.isKilled) return;
    const { start, end } = environment.failingWrites;
    const isFailing = environment.writeCount >= start && environment.writeCount < end;
    const result = isFailing ? Promise.reject(new Error('The disk is full')) : write();
    this.hasFailedWrite ||= isFailing;
    this.activeWriteCount -= 1;
    this.lastWriteEnd = jest.now();
    environment.writeCount += 1;
    this.killIfDue();
    return result;
  }

  private createApiClient(credential: ApiCredential | null): ApiClient {
    const { api } = this.environment.device;
    return interceptCalls({} as ApiClient, async (_call, name, parameters) => {
      const { userId } = this;
      const token = (await credential?.getToken()) ?? null;
      // The 401 reaches the app with the response, which can be late or lost.
      const client = api.createClient(
        credential && { getToken: async () => token, onUnauthorized: () => undefined },
      );
      const call = () => (client[name as keyof ApiClient] as Method)(...parameters);
      try {
        return await this.runIfAlive(() => this.sendRequest(call, { name, parameters, userId }));
      } catch (error) {
        if (error instanceof ApiError && error.status === 401) credential?.onUnauthorized(token);
        throw error;
      }
    });
  }

  private async sendRequest(call: () => Promise<unknown>, request: ApiRequest) {
    const { oracle, requestFaults, responseDelaysMs } = this.environment;
    const fault = requestFaults.shift();
    if (fault === 'gateway_json') return { login: 'required' };
    if (typeof fault === 'number') throw new ApiError(fault, null);

    const requestNumber = oracle.startRequest();
    const delayMs = responseDelaysMs.shift() ?? 0;
    const timeoutMs = request.parameters.find((value) => typeof value === 'number') ?? 15_000;
    const result = call();
    const [response] = await Promise.allSettled([result]);
    if (delayMs) await waitForTimer(Math.min(delayMs, timeoutMs));
    if (fault === 'lost_response' || delayMs > timeoutMs) throw new NetworkError('No response');
    if (!this.isKilled) this.reportResponse(request, requestNumber, response);
    return result;
  }

  /** Tells the oracle what the phone learns from a response. */
  private reportResponse(
    { name, parameters, userId = '' }: ApiRequest,
    requestNumber: number,
    response: PromiseSettledResult<unknown>,
  ) {
    const { oracle, device } = this.environment;
    const body = response.status === 'fulfilled' ? response.value : undefined;
    const status = response.status === 'fulfilled' ? 200 : (response.reason as ApiError).status;
    if (name === 'uploadSession' && body) oracle.recordReceipt((body as { id: string }).id);
    if (name === 'getAccount' && body) {
      const { id, membership } = body as Account;
      oracle.recordVerdict(id, !membership?.active, requestNumber);
    }
    if (name !== 'listTrucks' && name !== 'getTruckByModule') return;
    if (status === 401 || status === 403) oracle.recordVerdict(userId, true, requestNumber);
    if (status !== 200 && status !== 404) return;
    const trucks =
      name === 'listTrucks' ? (body as { items: Truck[] }).items : [body as Truck | undefined];
    for (const { id, nfcModuleId } of device.api.trucks) {
      if (name === 'getTruckByModule' && parameters[0] !== nfcModuleId) continue;
      const isUsable = trucks.some((truck) => truck?.id === id && !truck.lockedOut);
      oracle.recordVerdict(id, !isUsable, requestNumber);
    }
  }

  private connectToModule(): NfcConnection {
    const { oracle, trucks, truckIndex } = this.environment;
    const tap = this.nextTap;
    const { record, truckModule } = trucks[tap.isOtherTruck ? 1 - truckIndex : truckIndex]!;
    truckModule.setAcknowledgeMode(tap.acknowledgeMode);
    const connection = createSimulatedConnection(truckModule, tap, () => {
      this.connection = undefined;
    });
    this.connection = connection;
    return {
      close: () => this.runIfAlive(() => connection.close()),
      readContent: () =>
        this.runIfAlive(async () => {
          const content = await connection.readContent();
          if (content.kind === 'text') oracle.recordNfcRead(content.text);
          return content;
        }),
      writeText: (text) =>
        this.runIfAlive(() => {
          oracle.recordNfcWrite(record, text, this.userId);
          return connection.writeText(text);
        }),
    };
  }
}
