import { useState } from 'react';

import { createClientId } from '@/services/clientId';

/** Returns one id for the life of a form, so that the server recognises a retried creation. */
export function useClientId(): string {
  const [clientId] = useState(createClientId);
  return clientId;
}
