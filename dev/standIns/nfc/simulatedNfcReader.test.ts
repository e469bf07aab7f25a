import type { NfcReader } from '@/services/nfc/nfcReader';

import { createPassiveTagReader } from './passiveTagReader';
import type { TapOptions } from './simulatedConnection';
import { SimulatedNfcReader } from './simulatedNfcReader';
import { createPassiveTag, type SimulatedTag } from './simulatedTag';

const CONNECTION_LOST = { reason: 'connection_lost' };
const createText = (text: string) => ({ kind: 'text', text }) as const;

let reader: SimulatedNfcReader;

beforeEach(() => {
  reader = new SimulatedNfcReader();
});

function connectTag(tag: SimulatedTag, options?: TapOptions, outerReader: NfcReader = reader) {
  const connection = outerReader.connect({ prompt: '', signal: new AbortController().signal });
  void reader.tap(tag, options);
  return connection;
}

test('stops waiting when the request is aborted', async () => {
  const controller = new AbortController();
  const connection = reader.connect({ prompt: '', signal: controller.signal });
  expect(reader.isWaiting).toBe(true);

  controller.abort();
  await expect(connection).rejects.toMatchObject({ reason: 'cancelled' });
  expect(reader.isWaiting).toBe(false);
});

test.each([
  ['before_write', createText('old')],
  ['mid_write', { kind: 'empty' }],
  ['after_write', createText('new')],
] as const)('a connection lost at %s leaves the tag with %j', async (connectionLoss, expected) => {
  const tag = createPassiveTag(createText('old'));
  const connection = await connectTag(tag, { connectionLoss });

  await expect(connection.writeText('new')).rejects.toMatchObject(CONNECTION_LOST);
  expect(tag.readContent()).toEqual(expected);
});

test('a connection lost during polling fails the read after the write', async () => {
  const tag = createPassiveTag(createText('old'));
  const connection = await connectTag(tag, { connectionLoss: 'during_polling' });
  await connection.readContent();
  await connection.writeText('new');

  await expect(connection.readContent()).rejects.toMatchObject(CONNECTION_LOST);
});

test('returns staleReadCount stale reads after a write', async () => {
  const connection = await connectTag(createPassiveTag(createText('old')), { staleReadCount: 1 });
  await connection.writeText('new');

  expect(await connection.readContent()).toEqual(createText('old'));
  expect(await connection.readContent()).toEqual(createText('new'));
});

test("the passive-tag reader writes the module's reply after a command", async () => {
  const tag = createPassiveTag(createText('{"t":"truck","id":"M-1","s":"locked"}'));
  const connection = await connectTag(
    tag,
    {},
    createPassiveTagReader(reader, { getTime: () => 0 }),
  );
  await connection.writeText('{"cmd":"unlock","sid":"s-1","exp":600}');

  expect(tag.readContent()).toEqual(createText('{"t":"truck","id":"M-1","s":"unlocked"}'));
});
