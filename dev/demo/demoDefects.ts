import type { PhotoName } from '@dev/seeding/uploadCheck';

import type { QuestionKey } from './demoQuestions';

export interface DemoDefect {
  fleetNumber: string;
  daysAgo: number;
  questionKey: QuestionKey;
  note: string;
  photoNames: PhotoName[];
  /** A defect without a resolution stays open. */
  resolution?: string;
}

export const DEMO_DEFECTS: DemoDefect[] = [
  {
    fleetNumber: 'FL-07',
    daysAgo: 0,
    questionKey: 'oilLeak',
    note: 'Dripping from the hose fitting on the lift cylinder. Parked at gate 3.',
    photoNames: ['oilLeak'],
  },
  {
    fleetNumber: 'FL-02',
    daysAgo: 0,
    questionKey: 'tyres',
    note: 'Front left, marked with chalk. The panel beside it is dented too.',
    photoNames: ['cutTyre', 'dent'],
  },
  {
    fleetNumber: 'RT-03',
    daysAgo: 1,
    questionKey: 'lights',
    note: 'Right work light is smashed.',
    photoNames: ['brokenLamp'],
  },
  {
    fleetNumber: 'YD-02',
    daysAgo: 2,
    questionKey: 'bodywork',
    note: 'Rear panel, blue paint in the scrape.',
    photoNames: ['dent'],
  },
  {
    fleetNumber: 'YD-04',
    daysAgo: 4,
    questionKey: 'oilLeak',
    note: 'Puddle under the mast.',
    photoNames: ['oilLeak'],
    resolution: 'Replaced the hose and tested under load.',
  },
  {
    fleetNumber: 'FL-05',
    daysAgo: 9,
    questionKey: 'lights',
    note: 'Lens cracked, lamp stays dark.',
    photoNames: ['brokenLamp'],
    resolution: 'Fitted a new LED lamp.',
  },
  {
    fleetNumber: 'RT-06',
    daysAgo: 13,
    questionKey: 'oilLeak',
    note: 'Oil on the floor in aisle 12.',
    photoNames: ['oilLeak'],
    resolution: 'Renewed the seal and topped up the oil.',
  },
  {
    fleetNumber: 'FL-09',
    daysAgo: 17,
    questionKey: 'tyres',
    note: 'Ran over a steel strap.',
    photoNames: ['cutTyre'],
    resolution: 'Changed both front tyres.',
  },
];
