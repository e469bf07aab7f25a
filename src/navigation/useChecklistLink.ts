import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useMemo, useState } from 'react';

import { parseChecklistLink } from '@/domain/checklistLink';

export interface ChecklistLink {
  qrToken: string;
  markHandled: () => void;
}

/** The checklist link that opened the app. It waits here until a driver is signed in. */
export function useChecklistLink(): ChecklistLink | null {
  // Unlike getInitialURL, this includes a link that arrived while the app was loading.
  const [qrToken, setQrToken] = useState(() => parseChecklistLink(getLinkingURL() ?? ''));
  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => {
      const linkedToken = parseChecklistLink(url);
      if (linkedToken) setQrToken(linkedToken);
    });
    return () => subscription.remove();
  }, []);

  return useMemo(() => {
    function markHandled(): void {
      // A restart after a crash would otherwise open the link again.
      clearInitialURL();
      setQrToken(null);
    }
    return qrToken ? { qrToken, markHandled } : null;
  }, [qrToken]);
}
