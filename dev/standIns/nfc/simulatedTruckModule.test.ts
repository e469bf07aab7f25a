import { SimulatedTruckModule } from './simulatedTruckModule';

const NOW_SECONDS = 1_800_000_000;
const LOCKED = { kind: 'text', text: '{"t":"truck","id":"M-1","s":"locked"}' };
const UNLOCKED = { kind: 'text', text: '{"t":"truck","id":"M-1","s":"unlocked"}' };

const createUnlockContent = (exp = NOW_SECONDS + 600) =>
  ({ kind: 'text', text: `{"cmd":"unlock","sid":"s-1","exp":${exp}}` }) as const;

let truckModule: SimulatedTruckModule;

beforeEach(() => {
  jest.useFakeTimers();
  const clock = { getTime: () => NOW_SECONDS * 1000 };
  truckModule = new SimulatedTruckModule({ moduleId: 'M-1', clock });
});

test('holds a command until it acknowledges it', () => {
  truckModule.writeContent(createUnlockContent());
  expect(truckModule.readContent()).toEqual(createUnlockContent());

  jest.runAllTimers();
  expect(truckModule.readContent()).toEqual(UNLOCKED);
});

test('records the commands that it received', () => {
  truckModule.writeContent(createUnlockContent());
  truckModule.writeContent({ kind: 'text', text: '{"cmd":"lock"}' });

  expect(truckModule.receivedCommands).toEqual([
    { cmd: 'unlock', sid: 's-1', exp: NOW_SECONDS + 600 },
    { cmd: 'lock' },
  ]);
});

test.each([
  ['an expired command', createUnlockContent(NOW_SECONDS - 1)],
  ['an exp in milliseconds', createUnlockContent(NOW_SECONDS * 1000)],
  ['an interrupted write', { kind: 'empty' } as const],
])('restores its status record after %s', (_name, content) => {
  truckModule.writeContent(content);
  jest.runAllTimers();

  expect(truckModule.readContent()).toEqual(LOCKED);
});

test('can acknowledge only after the phone leaves the field', () => {
  truckModule.setAcknowledgeMode('after_leaving_field');
  truckModule.writeContent(createUnlockContent());
  jest.runAllTimers();
  expect(truckModule.status).toBe('locked');

  truckModule.leaveField();
  expect(truckModule.status).toBe('unlocked');
});

test('keeps the command when it never acknowledges', () => {
  truckModule.setAcknowledgeMode('never');
  truckModule.writeContent(createUnlockContent());
  truckModule.leaveField();
  jest.runAllTimers();

  expect(truckModule.readContent()).toEqual(createUnlockContent());
});

test('relocks at key-off', () => {
  truckModule.setStatus('unlocked');
  truckModule.turnKeyOff();

  expect(truckModule.readContent()).toEqual(LOCKED);
});
