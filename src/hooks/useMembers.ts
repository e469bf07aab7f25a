import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Member, MemberList, MemberUpdate, ResetCode } from '@/api/schema';
import { updateMember } from '@/workflows/membership';

import { useApi } from './useAccount';
import { useRuntime } from './useRuntime';

const QUERY_KEY = ['members'];

function useMemberQuery<Data>(select?: (list: MemberList) => Data): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => api.listMembers(), select });
}

/** The members with the organisation's current date. */
export function useMemberList(): UseQueryResult<MemberList> {
  return useMemberQuery();
}

export function useMembers(): UseQueryResult<Member[]> {
  return useMemberQuery(({ items }) => items);
}

export function useUpdateMember(memberId: string): UseMutationResult<Member, Error, MemberUpdate> {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (update) => updateMember(runtime, memberId, update),
    onSuccess(member) {
      queryClient.setQueryData<MemberList>(
        QUERY_KEY,
        (list) =>
          list && {
            ...list,
            items: list.items.map((item) => (item.id === memberId ? member : item)),
          },
      );
    },
  });
}

export function useIssueResetCode(memberId: string): UseMutationResult<ResetCode, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.issueResetCode(memberId) });
}
