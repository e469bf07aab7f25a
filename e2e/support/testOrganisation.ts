import { randomUUID } from 'node:crypto';

import type {
  ChecklistCreate,
  Language,
  Organisation,
  Question,
  QuestionCreate,
  SignUpRequest,
  Truck,
  TruckCreate,
} from '@/api/schema';
import { type ApiUser, getData, signUp } from '@dev/seeding/apiUser';
import { type CheckOptions, uploadCheck } from '@dev/seeding/uploadCheck';

import { API_URL } from './settings';

/** Creates an account that belongs to no organisation. */
function createUser(overrides: Partial<SignUpRequest>) {
  return signUp(API_URL, {
    email: `user-${randomUUID().slice(0, 8)}@example.com`,
    password: 'test-password',
    displayName: 'Dana Driver',
    language: 'en',
    ...overrides,
  });
}

async function joinOrganisation(user: ApiUser, { inviteCode }: Organisation) {
  await getData(user.api.POST('/orgs/join', { body: { inviteCode } }));
  return user;
}

/** An organisation of one test's own. For any other call, use `manager.api` or `driver.api`. */
export class TestOrganisation {
  private questionCount = 0;
  private truckCount = 0;

  private constructor(
    readonly details: Organisation,
    readonly manager: ApiUser,
    readonly driver: ApiUser,
    private readonly language: Language,
  ) {}

  static async create(language: Language) {
    const [manager, driver] = await Promise.all([
      createUser({ displayName: 'Morgan Manager', language }),
      createUser({ language }),
    ]);
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const details = await getData(
      manager.api.POST('/orgs', {
        body: { name: 'Test Warehouse', languages: ['en', 'de'], timeZone },
      }),
    );
    return new TestOrganisation(
      details,
      manager,
      await joinOrganisation(driver, details),
      language,
    );
  }

  /** Creates an account that has not joined any organisation yet. */
  createNonMember(overrides: Partial<SignUpRequest> = {}) {
    return createUser({ displayName: 'Robin Reed', language: this.language, ...overrides });
  }

  async addDriver(overrides: Partial<SignUpRequest> = {}) {
    return joinOrganisation(await this.createNonMember(overrides), this.details);
  }

  /** By default the question is mandatory, YES is OK, and NO asks for a photo. */
  createQuestion(overrides: Partial<QuestionCreate> = {}) {
    this.questionCount += 1;
    const body: QuestionCreate = {
      category: 'general',
      texts: {
        en: `Is part ${this.questionCount} in order?`,
        de: `Ist Teil ${this.questionCount} in Ordnung?`,
      },
      mandatory: true,
      okAnswer: 'yes',
      onNotOk: 'photo',
      ...overrides,
    };
    return getData(this.manager.api.POST('/questions', { body }));
  }

  createQuestions(count: number, overrides: Partial<QuestionCreate> = {}) {
    return Promise.all(Array.from({ length: count }, () => this.createQuestion(overrides)));
  }

  createDraftChecklist(questions: Question[], overrides: Partial<ChecklistCreate> = {}) {
    const body: ChecklistCreate = {
      name: 'Daily check',
      area: 'Warehouse',
      intensity: 'normal',
      questionIds: questions.map(({ id }) => id),
      ...overrides,
    };
    return getData(this.manager.api.POST('/checklists', { body }));
  }

  async createPublishedChecklist(questions: Question[], overrides: Partial<ChecklistCreate> = {}) {
    const { id } = await this.createDraftChecklist(questions, overrides);
    const checklist = await getData(
      this.manager.api.POST('/checklists/{id}/publish', { params: { path: { id } } }),
    );
    return { ...checklist, qrContent: `prelift://checklists/${checklist.qrToken}` };
  }

  createTruck(overrides: Partial<TruckCreate> = {}) {
    this.truckCount += 1;
    const body = {
      fleetNumber: `FL-${this.truckCount}`,
      model: 'Linde E20',
      nfcModuleId: `MODULE-${this.truckCount}`,
      ...overrides,
    };
    return getData(this.manager.api.POST('/trucks', { body }));
  }

  /** Creates a truck whose published checklist has one question for each of `questionOverrides`. */
  async createTruckWithChecklist(questionOverrides: Partial<QuestionCreate>[]) {
    const questions = await Promise.all(
      questionOverrides.map((overrides) => this.createQuestion(overrides)),
    );
    const checklist = await this.createPublishedChecklist(questions);
    return { questions, checklist, truck: await this.createTruck({ checklistId: checklist.id }) };
  }

  /** Records a finished check of `truck` on the server, as if from another phone. */
  async uploadCheck(truck: Truck, options: CheckOptions = {}, driver = this.driver) {
    if (!truck.checklist) throw new Error(`Truck ${truck.fleetNumber} has no checklist`);
    const params = { path: { qrToken: truck.checklist.qrToken } };
    const snapshot = await getData(driver.api.GET('/checklists/by-token/{qrToken}', { params }));
    return uploadCheck(driver, truck.id, snapshot, options);
  }

  /** Newest first. */
  async listHistory() {
    return (await getData(this.manager.api.GET('/history'))).items;
  }

  async listOpenDefects() {
    const params = { query: { status: 'open' as const } };
    return (await getData(this.manager.api.GET('/defects', { params }))).items;
  }
}
