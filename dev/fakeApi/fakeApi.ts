import type { ApiClient, ApiClientFactory } from '@/api/apiClient';
import { ApiError, hasStatus, NetworkError } from '@/api/apiError';
import type { ApiCredential } from '@/api/httpClient';
import type { LiveEventConnector, LiveEventListener } from '@/api/liveEvents';
import type { Account, ChecklistSnapshot, LiveEvent, SessionUpload, Truck } from '@/api/schema';

type MethodName = keyof ApiClient;
type Method = (...parameters: unknown[]) => Promise<unknown>;

interface ApiCall {
  method: MethodName;
  parameters: unknown[];
  userId: string | undefined;
}

const DEFAULT_TIMEOUT_MS = 15_000;

/** Stores and returns records in memory. It applies none of the server's rules. */
export class FakeApi {
  accounts: Account[] = [];
  trucks: Truck[] = [];
  snapshots: ChecklistSnapshot[] = [];
  readonly sessions = new Map<string, SessionUpload>();
  readonly photoIds = new Set<string>();
  readonly userIdsByToken = new Map<string, string>();
  /** The calls that reached the server, in order. */
  readonly calls: ApiCall[] = [];
  /** Responses for methods without a built-in one, or in place of it. */
  readonly handlers: Partial<ApiClient> = {};
  readonly liveListeners = new Set<LiveEventListener>();
  isOffline = false;
  /** A call takes effect at once, and its response arrives after this delay or times out. */
  responseDelayMs = 0;
  private issuedTokenCount = 0;

  readonly createClient: ApiClientFactory = (credential) =>
    new Proxy({} as ApiClient, {
      get:
        (_target, method: MethodName): Method =>
        (...parameters) =>
          this.sendCall(method, parameters, credential),
    });

  readonly connectToLiveEvents: LiveEventConnector = (_token, listener) => {
    this.liveListeners.add(listener);
    return () => this.liveListeners.delete(listener);
  };

  publishEvent(event: LiveEvent): void {
    this.liveListeners.forEach((listener) => listener.onEvent(event));
  }

  /** Makes `method` fail until its entry in `handlers` is deleted. */
  refuseCalls(method: MethodName, error: Error): void {
    this.handlers[method] = () => Promise.reject<never>(error);
  }

  getCalls(method: MethodName): ApiCall[] {
    return this.calls.filter((call) => call.method === method);
  }

  issueToken(userId: string): { token: string } {
    this.issuedTokenCount += 1;
    const token = `token-${this.issuedTokenCount}`;
    this.userIdsByToken.set(token, userId);
    return { token };
  }

  private async sendCall(
    method: MethodName,
    parameters: unknown[],
    credential: ApiCredential | null,
  ): Promise<unknown> {
    const token = await credential?.getToken().catch(() => {
      throw new NetworkError('The token cannot be read');
    });
    if (this.isOffline) throw new NetworkError('The fake API is offline');
    const userId = this.userIdsByToken.get(token ?? '');
    this.calls.push({ method, parameters, userId });
    const [response] = await Promise.allSettled([
      this.handleCall({ method, parameters, userId }, credential !== null),
    ]);
    await this.delayResponse(method, parameters);
    if (response.status === 'fulfilled') return response.value;
    if (hasStatus(response.reason, 401)) credential?.onUnauthorized(token ?? null);
    throw response.reason;
  }

  private async handleCall(call: ApiCall, isAuthenticated: boolean): Promise<unknown> {
    if (isAuthenticated && !call.userId) throw new ApiError(401, 'unauthenticated');
    const handler = this.handlers[call.method] ?? this.getBuiltInHandlers(call.userId)[call.method];
    const body = await (requireRecord(handler) as Method)(...call.parameters);
    // Like a real response, it shares no object with the stored records.
    return body && (JSON.parse(JSON.stringify(body)) as unknown);
  }

  private async delayResponse(method: MethodName, [, timeout]: unknown[]): Promise<void> {
    const { responseDelayMs } = this;
    if (responseDelayMs === 0) return;
    const timeoutMs = typeof timeout === 'number' ? timeout : DEFAULT_TIMEOUT_MS;
    await new Promise((resolve) => setTimeout(resolve, Math.min(responseDelayMs, timeoutMs)));
    if (responseDelayMs > timeoutMs) throw new NetworkError(`Call of ${method} timed out`);
  }

  private getBuiltInHandlers(userId: string | undefined): Partial<ApiClient> {
    const getAccount = (): Account => requireRecord(this.accounts.find(({ id }) => id === userId));
    return {
      signIn: async ({ email }) => {
        const account = this.accounts.find((candidate) => candidate.email === email);
        if (!account) throw new ApiError(401, 'invalid_credentials');
        return this.issueToken(account.id);
      },
      signOut: async () => undefined,
      getAccount: async () => getAccount(),
      leaveOrganisation: async () => {
        const previous = getAccount();
        const id = `${previous.id}-left`;
        this.accounts = this.accounts.map((account) =>
          account === previous ? { ...account, id, membership: null, organisation: null } : account,
        );
        this.userIdsByToken.forEach((ownerId, token) => {
          if (ownerId === previous.id) this.userIdsByToken.delete(token);
        });
        return this.issueToken(id);
      },
      updateAccount: async (update) => Object.assign(getAccount(), update),
      listTrucks: async () => ({ items: this.trucks }),
      getTruckByModule: async (moduleId) =>
        requireRecord(this.trucks.find((truck) => truck.nfcModuleId === moduleId)),
      getSnapshot: async (qrToken) =>
        requireRecord(this.snapshots.find((snapshot) => snapshot.qrToken === qrToken)),
      uploadSession: async (upload) => {
        const { id, state, unlockConfirmed, finishedAt, photos } = upload;
        this.sessions.set(id, upload);
        const missingPhotoIds = photos
          .map((photo) => photo.id)
          .filter((photoId) => !this.photoIds.has(photoId));
        return { id, state, unlockConfirmed, receivedAt: finishedAt, missingPhotoIds };
      },
      uploadPhoto: async (_sessionId, photoId) => {
        this.photoIds.add(photoId);
        return { id: photoId };
      },
    };
  }
}

function requireRecord<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ApiError(404, 'not_found');
  return value;
}
