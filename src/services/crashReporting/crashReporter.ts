/** Reports hold the error and the user ID, and never photos, answers or request bodies. */
export interface CrashReporter {
  setUserId(userId: string | null): void;
  recordError(error: unknown): void;
}
