import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

import type {
  Checklist,
  ChecklistCreate,
  ChecklistDuplicate,
  ChecklistSnapshot,
  ChecklistWithdraw,
  StarterChecklist,
  StarterChecklistKey,
  StarterImportResult,
} from '@/api/schema';

import { useApi } from './useAccount';
import { useListCacheUpdate } from './useListCacheUpdate';
import { useQuestionCacheReset } from './useQuestions';
import { useRepeatableCreate } from './useRepeatableCreate';
import { useServices } from './useRuntime';

const CHECKLISTS_KEY = ['checklists'];

type ChecklistMutation<Request> = UseMutationResult<Checklist, Error, Request>;

export function useChecklists(): UseQueryResult<Checklist[]> {
  const api = useApi();
  return useQuery({
    queryKey: CHECKLISTS_KEY,
    queryFn: async () => (await api.listChecklists()).items,
  });
}

/** The published version, as drivers download it. */
export function usePublishedSnapshot({
  qrToken,
  version,
}: Checklist): UseQueryResult<ChecklistSnapshot> {
  const api = useApi();
  return useQuery({
    queryKey: ['snapshot', qrToken, version],
    queryFn: () => api.getSnapshot(qrToken),
  });
}

function useChecklistMutation<Request>(
  mutationFn: (request: Request) => Promise<Checklist>,
): ChecklistMutation<Request> {
  return useMutation({ mutationFn, onSuccess: useListCacheUpdate<Checklist>(CHECKLISTS_KEY) });
}

/** Creates a checklist if `checklistId` is undefined. */
export function useSaveChecklist(checklistId?: string): ChecklistMutation<ChecklistCreate> {
  const api = useApi();
  const createChecklist = useRepeatableCreate<ChecklistCreate, Checklist>(
    (request) => api.createChecklist(request),
    (id, values) => api.updateChecklist(id, values),
  );
  return useChecklistMutation((values) =>
    checklistId ? api.updateChecklist(checklistId, values) : createChecklist(values),
  );
}

export function usePublishChecklist(): ChecklistMutation<string> {
  const api = useApi();
  return useChecklistMutation((checklistId) => api.publishChecklist(checklistId));
}

export function useWithdrawChecklist(checklistId: string): ChecklistMutation<ChecklistWithdraw> {
  const api = useApi();
  return useChecklistMutation((request) => api.withdrawChecklist(checklistId, request));
}

export function useDuplicateChecklist(checklistId: string): ChecklistMutation<ChecklistDuplicate> {
  const api = useApi();
  const duplicateChecklist = useRepeatableCreate<ChecklistDuplicate, Checklist>(
    (request) => api.duplicateChecklist(checklistId, request),
    (id, values) => api.updateChecklist(id, values),
  );
  return useChecklistMutation(duplicateChecklist);
}

export function useDeleteChecklist(checklistId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.deleteChecklist(checklistId) });
}

export function useStarterChecklists(): UseQueryResult<StarterChecklist[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['starterChecklists'],
    queryFn: async () => (await api.listStarterChecklists()).items,
  });
}

export function useImportStarterChecklist(): UseMutationResult<
  StarterImportResult,
  Error,
  StarterChecklistKey
> {
  const api = useApi();
  const updateChecklistCache = useListCacheUpdate<Checklist>(CHECKLISTS_KEY);
  const resetQuestionCache = useQuestionCacheReset();
  const { createUuid } = useServices();
  // A repeat after a lost response carries the same ID, so it creates no second draft.
  const pendingIdsRef = useRef(new Map<StarterChecklistKey, string>());
  return useMutation({
    mutationFn(key) {
      const id = pendingIdsRef.current.get(key) ?? createUuid();
      pendingIdsRef.current.set(key, id);
      return api.importStarterChecklist(key, { id });
    },
    onSuccess({ checklist }, key) {
      pendingIdsRef.current.delete(key);
      updateChecklistCache(checklist);
      // The editor shows a question that the cache lacks as deleted.
      resetQuestionCache();
    },
  });
}
