import type { Checklist, ChecklistSnapshot, Truck } from '@/api/schema';
import { type ApiUser, getData } from '@dev/seeding/apiUser';

import {
  DEMO_CHECKLISTS,
  type DemoChecklist,
  getDemoModuleId,
  UNASSIGNED_TRUCKS,
} from './demoFleet';
import { DEMO_QUESTIONS } from './demoQuestions';

export interface AssignedTruck {
  truck: Truck;
  snapshot: ChecklistSnapshot;
}

/** Creates the questions, checklists and trucks that do not exist yet. */
export async function loadFleet(manager: ApiUser): Promise<AssignedTruck[]> {
  const questionIds = await loadQuestions(manager);
  const assignedTrucks: AssignedTruck[] = [];
  for (const demoChecklist of DEMO_CHECKLISTS) {
    const { id, qrToken } = await loadChecklist(manager, demoChecklist, questionIds);
    if (demoChecklist.status !== 'published') continue;
    const snapshot = await getData(
      manager.api.GET('/checklists/by-token/{qrToken}', { params: { path: { qrToken } } }),
    );
    const trucks = await loadTrucks(manager, demoChecklist.trucks, id);
    assignedTrucks.push(...trucks.map((truck) => ({ truck, snapshot })));
  }
  await loadTrucks(manager, UNASSIGNED_TRUCKS, null);
  return assignedTrucks;
}

/** Resolves the question IDs by key. */
async function loadQuestions({ api }: ApiUser): Promise<Map<string, string>> {
  const { items } = await getData(api.GET('/questions'));
  const questionIds = new Map<string, string>();
  for (const [key, body] of Object.entries(DEMO_QUESTIONS)) {
    const question =
      items.find(({ texts }) => texts.en === body.texts.en) ??
      (await getData(api.POST('/questions', { body })));
    questionIds.set(key, question.id);
  }
  return questionIds;
}

async function loadChecklist(
  { api }: ApiUser,
  { name, area, intensity, status, questionKeys }: DemoChecklist,
  questionIdsByKey: Map<string, string>,
): Promise<Checklist> {
  const { items } = await getData(api.GET('/checklists'));
  const questionIds = questionKeys.flatMap((key) => questionIdsByKey.get(key) ?? []);
  let checklist =
    items.find((item) => item.name === name) ??
    (await getData(api.POST('/checklists', { body: { name, area, intensity, questionIds } })));

  const params = { path: { id: checklist.id } };
  if (checklist.status === 'draft' && status !== 'draft') {
    checklist = await getData(api.POST('/checklists/{id}/publish', { params }));
  }
  if (checklist.status === 'published' && status === 'withdrawn') {
    checklist = await getData(api.POST('/checklists/{id}/withdraw', { params }));
  }
  return checklist;
}

async function loadTrucks(
  { api }: ApiUser,
  models: Record<string, string>,
  checklistId: string | null,
): Promise<Truck[]> {
  const { items } = await getData(api.GET('/trucks'));
  return Promise.all(
    Object.entries(models).map(async ([fleetNumber, model]) => {
      const body = { fleetNumber, model, checklistId, nfcModuleId: getDemoModuleId(fleetNumber) };
      return (
        items.find((truck) => truck.fleetNumber === fleetNumber) ??
        getData(api.POST('/trucks', { body }))
      );
    }),
  );
}
