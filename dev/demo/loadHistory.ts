import { createHash } from 'node:crypto';

import { isWeekend } from 'date-fns/isWeekend';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import type { Organisation } from '@/api/schema';
import { type ApiUser, getData } from '@dev/seeding/apiUser';
import { type CheckOptions, uploadCheck } from '@dev/seeding/uploadCheck';

import { DEMO_DEFECTS } from './demoDefects';
import { DEMO_QUESTIONS } from './demoQuestions';
import type { AssignedTruck } from './loadFleet';

const HISTORY_DAY_COUNT = 21;
const USAGE_PERCENT = { weekday: 85, weekend: 30 };
const SHIFT_START_HOURS = { early: 6, late: 14 };

/** The checks depend only on `organisation`, so loading them again creates no duplicates. */
export async function loadHistory(
  organisation: Organisation,
  manager: ApiUser,
  drivers: ApiUser[],
  trucks: AssignedTruck[],
): Promise<void> {
  for (let daysAgo = HISTORY_DAY_COUNT - 1; daysAgo >= 0; daysAgo -= 1) {
    await Promise.all(
      trucks.map(async (assignedTruck, truckIndex) => {
        const driver = drivers[(truckIndex + daysAgo) % drivers.length] ?? manager;
        const options = planCheck(organisation, assignedTruck, daysAgo);
        if (options)
          await uploadCheck(driver, assignedTruck.truck.id, assignedTruck.snapshot, options);
      }),
    );
  }
  await resolveDefects(manager);
}

/** Returns null if the truck was not used on that day. */
function planCheck(
  organisation: Organisation,
  { truck, snapshot }: AssignedTruck,
  daysAgo: number,
): CheckOptions | null {
  const seed = `${truck.fleetNumber}/${daysAgo}`;
  const drawInteger = (purpose: string, limit: number): number =>
    createHash('sha256').update(`${seed}/${purpose}`).digest().readUInt32BE() % limit;

  const day = subDays(organisation.createdAt, daysAgo);
  const defect = DEMO_DEFECTS.find(
    (item) => item.fleetNumber === truck.fleetNumber && item.daysAgo === daysAgo,
  );
  const usagePercent = USAGE_PERCENT[daysAgo > 0 && isWeekend(day) ? 'weekend' : 'weekday'];
  if (!defect && drawInteger('usage', 100) >= usagePercent) return null;

  const hours = SHIFT_START_HOURS[drawInteger('shift', 3) === 0 ? 'late' : 'early'];
  const minutes = 5 + drawInteger('minutes', 40);
  const secondsPerQuestion =
    !defect && drawInteger('rushed', 30) === 0 ? 1 : 9 + drawInteger('pace', 12);
  const question =
    defect &&
    snapshot.questions.find(
      ({ texts }) => texts.en === DEMO_QUESTIONS[defect.questionKey].texts.en,
    );

  return {
    idempotencyKey: `${organisation.id}/${seed}`,
    // Today's shift may not have started yet, so today's checks end just before the load.
    finishedAt: daysAgo === 0 ? subMinutes(day, minutes) : set(day, { hours, minutes }),
    durationSeconds: snapshot.questions.length * secondsPerQuestion,
    isAbandoned: !defect && drawInteger('abandoned', 40) === 0,
    defects: question
      ? [{ questionId: question.id, note: defect.note, photoNames: defect.photoNames }]
      : [],
  };
}

async function resolveDefects({ api }: ApiUser): Promise<void> {
  const { items } = await getData(api.GET('/defects', { params: { query: { status: 'open' } } }));
  for (const { id, notes } of items) {
    const note = DEMO_DEFECTS.find((defect) => notes.includes(defect.note))?.resolution;
    if (note)
      await getData(
        api.POST('/defects/{id}/resolve', { params: { path: { id } }, body: { note } }),
      );
  }
}
