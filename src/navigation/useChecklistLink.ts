import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect, useMemo, useState } from 'react';

import { parseChecklistLink } from '@/domain/checklistLink';

export interface ChecklistLink {
  qrToken: string;
  markHandled: () => void;
}

/** The checklist link that opened the app. It waits here until a driver is signed in. */
export function useChecklistLink(): ChecklistLink | null {
  const [qrToken, setQrToken] = useState<string | null>(null);
  useEffect(() => {
    function handleUrl(url: string | null): void {
      const linkedToken = url && parseChecklistLink(url);
      if (linkedToken) setQrToken(linkedToken);
    }
    void getInitialURL().then(handleUrl);
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
  return useMemo(
    () => (qrToken ? { qrToken, markHandled: () => setQrToken(null) } : null),
    [qrToken],
  );
}
