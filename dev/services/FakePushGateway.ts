import type {
  DeviceToken,
  LocalReminder,
  PushGateway,
  PushMessage,
  PushPermission,
  Unsubscribe,
} from '@/services/types';

type MessageHandler = (message: PushMessage) => void;

/** Records registrations and local reminders, and delivers notifications on demand. */
export class FakePushGateway implements PushGateway {
  deviceToken: DeviceToken | undefined = {
    platform: 'android',
    pushId: `fake-push-id-${Date.now()}`,
  };
  registeredToken?: DeviceToken;
  reminders: LocalReminder[] = [];
  private readonly receiveHandlers = new Set<MessageHandler>();
  private readonly openHandlers = new Set<MessageHandler>();

  constructor(public permission: PushPermission = 'granted') {}

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async getDeviceToken(): Promise<DeviceToken | undefined> {
    return this.deviceToken;
  }

  async register(token: DeviceToken): Promise<void> {
    this.registeredToken = token;
    this.reminders = [];
  }

  async unregister(): Promise<void> {
    this.registeredToken = undefined;
    this.reminders = [];
  }

  async scheduleReminders(reminders: LocalReminder[]): Promise<void> {
    this.reminders = reminders;
  }

  onReceive(handler: MessageHandler): Unsubscribe {
    this.receiveHandlers.add(handler);
    return () => this.receiveHandlers.delete(handler);
  }

  onOpen(handler: MessageHandler): Unsubscribe {
    this.openHandlers.add(handler);
    return () => this.openHandlers.delete(handler);
  }

  deliverMessage(message: PushMessage): void {
    this.receiveHandlers.forEach((handler) => handler(message));
  }

  tapMessage(message: PushMessage): void {
    this.openHandlers.forEach((handler) => handler(message));
  }
}
