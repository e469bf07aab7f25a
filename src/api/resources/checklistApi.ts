import type { HttpClient } from '../httpClient';
import type {
  Checklist,
  ChecklistCreate,
  ChecklistDuplicate,
  ChecklistList,
  ChecklistSnapshot,
  ChecklistUpdate,
  ChecklistWithdraw,
  StarterChecklistKey,
  StarterChecklistList,
  StarterImport,
  StarterImportResult,
} from '../schema';

export interface ChecklistApi {
  getSnapshot(qrToken: string, timeoutMs?: number): Promise<ChecklistSnapshot>;
  listChecklists(): Promise<ChecklistList>;
  createChecklist(checklist: ChecklistCreate): Promise<Checklist>;
  updateChecklist(checklistId: string, update: ChecklistUpdate): Promise<Checklist>;
  deleteChecklist(checklistId: string): Promise<void>;
  publishChecklist(checklistId: string): Promise<Checklist>;
  withdrawChecklist(checklistId: string, request: ChecklistWithdraw): Promise<Checklist>;
  duplicateChecklist(checklistId: string, request: ChecklistDuplicate): Promise<Checklist>;
  listStarterChecklists(): Promise<StarterChecklistList>;
  importStarterChecklist(
    key: StarterChecklistKey,
    request: StarterImport,
  ): Promise<StarterImportResult>;
}

export function createChecklistApi(http: HttpClient): ChecklistApi {
  return {
    getSnapshot: (qrToken, timeout) =>
      http.sendRequest({ url: `/checklists/by-token/${encodeURIComponent(qrToken)}`, timeout }),
    listChecklists: () => http.sendRequest({ url: '/checklists' }),
    createChecklist: (data) => http.sendRequest({ method: 'POST', url: '/checklists', data }),
    updateChecklist: (id, data) =>
      http.sendRequest({ method: 'PATCH', url: `/checklists/${id}`, data }),
    deleteChecklist: (id) => http.sendRequest({ method: 'DELETE', url: `/checklists/${id}` }),
    publishChecklist: (id) =>
      http.sendRequest({ method: 'POST', url: `/checklists/${id}/publish` }),
    withdrawChecklist: (id, data) =>
      http.sendRequest({ method: 'POST', url: `/checklists/${id}/withdraw`, data }),
    duplicateChecklist: (id, data) =>
      http.sendRequest({ method: 'POST', url: `/checklists/${id}/duplicate`, data }),
    listStarterChecklists: () => http.sendRequest({ url: '/starter-checklists' }),
    importStarterChecklist: (key, data) =>
      http.sendRequest({ method: 'POST', url: `/starter-checklists/${key}/import`, data }),
  };
}
