import type { Checklist, Question, SnapshotQuestion } from '@/api/schema';

import { brakeQuestion, buildSnapshot, mirrorQuestion, ORG_ID, tyreQuestion } from './fixtures';
import { openManagerHome } from './fleetSteps';
import { pressButton } from './renderApp';
import type { TestDevice } from './testDevice';

export function buildQuestion(
  question: SnapshotQuestion,
  overrides: Partial<Question> = {},
): Question {
  return {
    ...question,
    orgId: ORG_ID,
    archived: false,
    updatedAt: '2027-01-04T08:00:00Z',
    usedBy: [],
    ...overrides,
  };
}

export function buildChecklist(overrides: Partial<Checklist> = {}): Checklist {
  const { checklistId, languages, questions, ...sharedFields } = buildSnapshot();
  return {
    ...sharedFields,
    id: checklistId,
    orgId: ORG_ID,
    publishedAtLocal: '2027-01-04T08:00:00',
    status: 'published',
    hasUnpublishedChanges: false,
    questionIds: ['brakes', 'tyres', 'mirrors'],
    questionCount: 3,
    trucks: [],
    truckCount: 0,
    ...overrides,
  };
}

function updateRecord<Item extends { id: string }>(items: Item[], id: string, update: object) {
  return Object.assign(
    items.find((item) => item.id === id)!,
    update,
  );
}

/** Gives the device's API three questions and one published checklist. */
function addCatalogue(device: TestDevice) {
  const question = buildQuestion(brakeQuestion);
  const checklist = buildChecklist();
  const site = {
    ...device,
    question,
    checklist,
    questions: [question, buildQuestion(tyreQuestion), buildQuestion(mirrorQuestion)],
    checklists: [checklist],
  };
  const { handlers } = device.api;
  handlers.listQuestions = async () => ({ items: site.questions });
  handlers.updateQuestion = async (id, update) => updateRecord(site.questions, id, update);
  handlers.createQuestion = async (values) => {
    const createdQuestion = buildQuestion({ ...values, id: 'new-question' });
    site.questions.push(createdQuestion);
    return createdQuestion;
  };
  handlers.deleteQuestion = async (questionId) => {
    site.questions = site.questions.filter(({ id }) => id !== questionId);
  };
  handlers.listChecklists = async () => ({ items: site.checklists });
  handlers.updateChecklist = async (id, update) => updateRecord(site.checklists, id, update);
  handlers.createChecklist = async (values) => {
    const draft = buildChecklist({ ...values, id: 'new-checklist', status: 'draft', version: 0 });
    site.checklists.push(draft);
    return draft;
  };
  return site;
}

export type CatalogueDevice = ReturnType<typeof addCatalogue>;

type Preparation = (device: CatalogueDevice) => unknown;

/** `prepare` runs on Manager home, before the link is pressed. */
async function openFromHome(linkName: RegExp, prepare?: Preparation) {
  const device = addCatalogue(await openManagerHome());
  prepare?.(device);
  await pressButton(linkName);
  return device;
}

export function openCatalogue(prepare?: Preparation) {
  return openFromHome(/Question catalogue/, prepare);
}

export function openChecklists(prepare?: Preparation) {
  return openFromHome(/Checklists/, prepare);
}
