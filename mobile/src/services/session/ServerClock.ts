/** Differences below this come from network latency. */
const MIN_CORRECTION_MS = 2000;

/** The server's time, kept as an offset from the device's clock so that it works offline. */
export class ServerClock {
  private offsetMs = 0;
  private readonly listeners = new Set<() => void>();

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  getOffsetMs(): number {
    return this.offsetMs;
  }

  setOffsetMs(offsetMs: number): void {
    if (Math.abs(offsetMs - this.offsetMs) < MIN_CORRECTION_MS) return;
    this.offsetMs = offsetMs;
    this.listeners.forEach((listener) => listener());
  }

  /** `receivedAtMs` is the device's time when the response that held `serverTime` arrived. */
  synchronize(serverTime: string, receivedAtMs: number): void {
    this.setOffsetMs(Date.parse(serverTime) - receivedAtMs);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
