interface SharedRequest<Result> {
  result: Promise<Result>;
  controller: AbortController;
  consumerCount: number;
}

/** A consumer often aborts just before its replacement asks for the same data. */
const CANCELLATION_DELAY_MS = 100;

/** Runs one request per key at a time, and aborts it when every consumer has aborted. */
export class SharedRequests<Result> {
  private readonly requestsByKey = new Map<string, SharedRequest<Result>>();

  /** `signal` must not be aborted yet. */
  joinRequest(
    key: string,
    signal: AbortSignal,
    sendRequest: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const request = this.requestsByKey.get(key) ?? this.startRequest(key, sendRequest);
    const handleAbort = () => {
      setTimeout(() => this.leaveRequest(key, request), CANCELLATION_DELAY_MS);
    };
    request.consumerCount += 1;
    signal.addEventListener("abort", handleAbort);
    return request.result.finally(() => signal.removeEventListener("abort", handleAbort));
  }

  abortRequests(): void {
    this.requestsByKey.forEach((request) => request.controller.abort());
    this.requestsByKey.clear();
  }

  private startRequest(key: string, sendRequest: (signal: AbortSignal) => Promise<Result>) {
    const controller = new AbortController();
    const request: SharedRequest<Result> = {
      result: sendRequest(controller.signal).finally(() => this.removeRequest(key, request)),
      controller,
      consumerCount: 0,
    };
    this.requestsByKey.set(key, request);
    return request;
  }

  private leaveRequest(key: string, request: SharedRequest<Result>): void {
    request.consumerCount -= 1;
    if (request.consumerCount > 0) return;
    this.removeRequest(key, request);
    request.controller.abort();
  }

  private removeRequest(key: string, request: SharedRequest<Result>): void {
    if (this.requestsByKey.get(key) === request) this.requestsByKey.delete(key);
  }
}
