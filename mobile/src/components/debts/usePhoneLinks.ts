import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { useToast } from '@/components/ui';

interface PhoneLinks {
  startCall: (phone: string) => Promise<boolean>;
  composeText: (phone: string, message: string) => Promise<boolean>;
}

function toDialString(phone: string): string {
  return phone.replace(/[^\d+]/g, '');
}

/** Opens the device's phone and messages apps. Each function resolves to whether its app opened. */
export function usePhoneLinks(): PhoneLinks {
  const toast = useToast();

  const openLink = async (url: string, failureMessage: string): Promise<boolean> => {
    try {
      await openURL(url);
      return true;
    } catch {
      toast.showError(failureMessage);
      return false;
    }
  };

  // iOS separates the body from the number with "&", and Android with "?".
  const bodySeparator = Platform.OS === 'ios' ? '&' : '?';
  return {
    startCall: (phone) => openLink(`tel:${toDialString(phone)}`, "This device can't make calls"),
    composeText: (phone, message) =>
      openLink(
        `sms:${toDialString(phone)}${bodySeparator}body=${encodeURIComponent(message)}`,
        "This device can't send text messages",
      ),
  };
}
