import type { DevicePlatform, NotificationTarget, SessionTokens } from '@/api/schema';
import type { Fetch } from '@/api/transport';

export type Unsubscribe = () => void;

export interface Connectivity {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface GoogleSignIn {
  /** Resolves with a Google ID token, or with undefined when the user cancels. */
  requestIdToken(): Promise<string | undefined>;
}

export interface TokenStorage {
  load(): Promise<SessionTokens | undefined>;
  save(tokens: SessionTokens): Promise<void>;
  clear(): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes?: number;
  /** Adds the file to a multipart request body. */
  appendTo(formData: FormData, fieldName: string): void;
}

export interface FilePicker {
  /** Resolves with undefined when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | undefined>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that were written for the share sheet. */
  clearSharedFiles(): void;
}

export interface Printing {
  shareHtmlAsPdf(document: { fileName: string; html: string }): Promise<void>;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface DeviceToken {
  platform: DevicePlatform;
  pushId: string;
}

export interface PushMessage {
  title: string;
  body: string;
  target?: NotificationTarget;
}

export interface LocalReminder extends PushMessage {
  /** On the device's clock. */
  deliverAt: Date;
}

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves with undefined where the device cannot receive remote pushes. */
  getDeviceToken(): Promise<DeviceToken | undefined>;
  /** Switches to remote delivery to `token`, which cancels the local reminders. */
  register(token: DeviceToken): Promise<void>;
  /** Stops remote delivery, and removes scheduled and delivered notifications. */
  unregister(): Promise<void>;
  /** Replaces the local reminders. */
  scheduleReminders(reminders: LocalReminder[]): Promise<void>;
  /** Reports notifications that arrive while the app is in the foreground. */
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
  /** Reports tapped notifications, including the one that launched the app. */
  onOpen(handler: (message: PushMessage) => void): Unsubscribe;
}

/** Everything outside the app that an entry point hands to `<App>`. */
export interface Services {
  apiBaseUrl: string;
  fetch: Fetch;
  openWebSocket: (url: string) => WebSocket;
  connectivity: Connectivity;
  googleSignIn: GoogleSignIn;
  pushGateway: PushGateway;
  tokenStorage: TokenStorage;
  filePicker: FilePicker;
  sharing: Sharing;
  printing: Printing;
}
