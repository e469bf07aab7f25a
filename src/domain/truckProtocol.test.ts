import {
  encodeUnlockCommand,
  getCommandExpiry,
  LOCK_COMMAND,
  parseModuleRecord,
} from './truckProtocol';

test('the unlock command expires 600 whole seconds after the write', () => {
  const command = encodeUnlockCommand('abc', getCommandExpiry(1_800_000_000_999));

  expect(command).toBe('{"cmd":"unlock","sid":"abc","exp":1800000600}');
});

test('the lock command has no parameters', () => {
  expect(LOCK_COMMAND).toBe('{"cmd":"lock"}');
});

test('parses a status record with extra fields and spaces', () => {
  expect(parseModuleRecord('{ "t": "truck", "id": "M-1", "s": "locked", "fw": 2 }')).toEqual({
    kind: 'status',
    status: { moduleId: 'M-1', state: 'locked' },
  });
});

test.each([LOCK_COMMAND, encodeUnlockCommand('abc', 1)])('recognises the command %s', (text) => {
  expect(parseModuleRecord(text)).toEqual({ kind: 'command' });
});

test.each([
  'Door 4',
  'null',
  '{"t":"truck","id":"M-1"',
  '{"t":"truck","id":"","s":"locked"}',
  '{"t":"truck","id":"M-1","s":"UNLOCKED"}',
  '{"t":"crane","id":"M-1","s":"locked"}',
])('treats %s as a foreign record', (text) => {
  expect(parseModuleRecord(text)).toEqual({ kind: 'foreign' });
});
