import type { GoogleSignIn, Unsubscribe } from '@/services/types';

/** Stands in for Google: a request stays open until TestLoginPicker answers it. */
export class TestLoginPrompt implements GoogleSignIn {
  private resolveRequest?: (idToken: string | undefined) => void;
  private readonly listeners = new Set<() => void>();

  requestIdToken(): Promise<string | undefined> {
    return new Promise((resolve) => {
      this.resolveRequest = resolve;
      this.notifyListeners();
    });
  }

  answerRequest(idToken: string | undefined): void {
    this.resolveRequest?.(idToken);
    this.resolveRequest = undefined;
    this.notifyListeners();
  }

  isOpen = (): boolean => this.resolveRequest !== undefined;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
