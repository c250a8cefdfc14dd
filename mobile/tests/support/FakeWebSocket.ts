/** The part of WebSocket that the app uses. It stays connecting until a test opens it. */
export class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  readonly sentMessages: unknown[] = [];

  constructor(readonly url: string) {}

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.onclose?.({ code: 1000 });
  }

  receiveMessage(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}
