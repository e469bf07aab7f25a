import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Checklist, Truck } from '@/api/schema';
import { DEMO_MANAGER } from '@dev/demo/demoLogins';
import { getData, signIn } from '@dev/seeding/apiUser';

const REFETCH_INTERVAL_MS = 3000;

interface DemoFleet {
  trucks: Truck[];
  checklists: Checklist[];
  inviteCode: string;
}

// The panel has its own client and token, so it works while the app is offline or signed out.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', gcTime: Infinity, retry: false } },
});

export function useDemoFleet(apiUrl: string): UseQueryResult<DemoFleet> {
  return useQuery(
    {
      queryKey: ['fleet', apiUrl],
      queryFn: () => fetchFleet(apiUrl),
      refetchInterval: REFETCH_INTERVAL_MS,
    },
    queryClient,
  );
}

async function fetchFleet(apiUrl: string): Promise<DemoFleet> {
  const { api } = await queryClient.ensureQueryData({
    queryKey: ['manager', apiUrl],
    queryFn: () => signIn(apiUrl, DEMO_MANAGER),
  });
  const [trucks, checklists, { inviteCode }] = await Promise.all([
    getData(api.GET('/trucks')),
    getData(api.GET('/checklists')),
    getData(api.GET('/orgs/current')),
  ]);
  return { trucks: trucks.items, checklists: checklists.items, inviteCode };
}
