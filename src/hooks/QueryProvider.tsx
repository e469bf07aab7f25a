import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useResumeEffect } from './useResumeEffect';

function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    // The connectivity hint can be wrong on a warehouse network, so requests never wait for it.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      // Mutations hold passwords in their variables, so none is kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    // Most changes show in several lists and counts, so each one refreshes all that are mounted.
    mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
  });
  return queryClient;
}

/** Mount it anew for each sign-in, so that no user sees the previous one's data. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useResumeEffect(() => void queryClient.invalidateQueries());
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
