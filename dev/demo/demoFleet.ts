import type { ChecklistCreate, ChecklistStatus } from '@/api/schema';

import type { QuestionKey } from './demoQuestions';

export interface DemoChecklist extends Omit<ChecklistCreate, 'questionIds'> {
  status: ChecklistStatus;
  questionKeys: QuestionKey[];
  /** The models of the assigned trucks, by fleet number. */
  trucks: Record<string, string>;
}

const WALK_AROUND: QuestionKey[] = ['tyres', 'forks', 'chains', 'oilLeak', 'bodywork'];
const FROM_THE_SEAT: QuestionKey[] = ['lights', 'horn', 'steering', 'brakes'];

export const DEMO_CHECKLISTS: DemoChecklist[] = [
  {
    name: 'Quick shift check',
    area: 'Packing area',
    intensity: 'light',
    status: 'published',
    questionKeys: ['tyres', 'oilLeak', 'lights', 'horn', 'brakes'],
    trucks: { 'FL-01': 'Linde E20' },
  },
  {
    name: 'Electric counterbalance',
    area: 'Main warehouse',
    intensity: 'normal',
    status: 'published',
    questionKeys: [...WALK_AROUND, 'overheadGuard', 'battery', 'seatBelt', ...FROM_THE_SEAT],
    trucks: {
      'FL-02': 'Toyota 8FBE18',
      'FL-03': 'Still RX 20',
      'FL-04': 'Still RX 20',
      'FL-05': 'Jungheinrich EFG 216',
      'FL-06': 'Jungheinrich EFG 216',
      'FL-07': 'Linde E20',
      'FL-08': 'Linde E25',
      'FL-09': 'Toyota 8FBE18',
      'FL-10': 'Yale ERP18',
      'FL-11': 'Still RX 60',
    },
  },
  {
    name: 'Reach truck, cold store',
    area: 'Cold store',
    intensity: 'heavy',
    status: 'published',
    questionKeys: [
      ...WALK_AROUND,
      'battery',
      'ice',
      'blueSpot',
      'emergencyStop',
      'mast',
      'reach',
      ...FROM_THE_SEAT,
    ],
    trucks: {
      'RT-01': 'Crown ESR 1020',
      'RT-02': 'Crown ESR 1020',
      'RT-03': 'Jungheinrich ETV 214',
      'RT-04': 'Jungheinrich ETV 214',
      'RT-05': 'Linde R16',
      'RT-06': 'Linde R16',
      'RT-07': 'Still FM-X 14',
    },
  },
  {
    name: 'LPG truck, yard',
    area: 'Yard and loading docks',
    intensity: 'heavy',
    status: 'published',
    questionKeys: [...WALK_AROUND, 'wheelNuts', 'gas', 'fluids', 'seatBelt', ...FROM_THE_SEAT],
    trucks: {
      'YD-01': 'Hyster H3.0FT',
      'YD-02': 'Hyster H3.0FT',
      'YD-03': 'Linde H30',
      'YD-04': 'Toyota 8FGF25',
      'YD-05': 'Toyota 8FGF25',
    },
  },
  {
    name: 'Order picker',
    area: 'Small parts store',
    intensity: 'normal',
    status: 'draft',
    questionKeys: [...WALK_AROUND, 'emergencyStop', ...FROM_THE_SEAT],
    trucks: {},
  },
  {
    name: 'Rental trucks, peak season',
    area: 'Overflow hall',
    intensity: 'light',
    status: 'withdrawn',
    questionKeys: [...WALK_AROUND, 'seatBelt', ...FROM_THE_SEAT],
    trucks: {},
  },
];

export const UNASSIGNED_TRUCKS = { 'RT-08': 'Crown ESR 1040' };

export function getDemoModuleId(fleetNumber: string): string {
  return `PM-${fleetNumber.replace('-', '')}`;
}
