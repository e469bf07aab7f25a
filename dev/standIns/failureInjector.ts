/** Makes chosen operations of a stand-in throw. */
export class FailureInjector<Operation extends string> {
  private readonly remainingFailures = new Map<Operation, number>();

  failNext(operation: Operation, callCount = 1): void {
    this.remainingFailures.set(operation, callCount);
  }

  failAlways(operation: Operation): void {
    this.failNext(operation, Infinity);
  }

  clearFailures(): void {
    this.remainingFailures.clear();
  }

  throwIfFailing(operation: Operation): void {
    const remainingCount = this.remainingFailures.get(operation) ?? 0;
    if (remainingCount === 0) return;
    this.remainingFailures.set(operation, remainingCount - 1);
    throw new Error(`Injected failure of operation "${operation}"`);
  }
}
