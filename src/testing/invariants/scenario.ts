import fc from 'fast-check';

import type { TapOptions } from '@dev/standIns/nfc/simulatedConnection';
import type { AcknowledgeMode } from '@dev/standIns/nfc/simulatedTruckModule';

import { MINUTE_MS } from '../fixtures';

export type TruckIndex = 0 | 1;

/** A status that the server returns, a response that is lost, or a gateway's own JSON. */
export type RequestFault = 408 | 422 | 429 | 500 | 503 | 'lost_response' | 'gateway_json';

/** Something that happens to the phone, at any moment. */
export type Fault =
  | { type: 'jump_clock'; offsetMs: number }
  | { type: 'kill_process'; afterWriteCount: number }
  | { type: 'fail_writes'; afterWriteCount: number; writeCount: number }
  | { type: 'delay_responses'; delaysMs: number[] }
  | { type: 'fail_requests'; fault: RequestFault; requestCount: number }
  | { type: 'lock_out_truck' | 'delete_truck' | 'deactivate_user'; isPushed: boolean }
  | { type: 'unlock_from_other_phone' | 'turn_key_off' }
  | { type: 'go_offline' | 'revoke_tokens' | 'resolve_defects' | 'synchronize' | 'recover' };

export interface Tap extends TapOptions {
  isOtherTruck: boolean;
  acknowledgeMode: AcknowledgeMode;
}

/** Something that the user does. The next action starts when it has ended. */
export type Action =
  | { type: 'start_check'; truckIndex: TruckIndex }
  | { type: 'answer'; isOk: boolean; pressCount: number; photoCount: number }
  /** `checkAge` is 0 for the latest check. Older ones stand for a screen that is out of date. */
  | { type: 'unlock'; tap: Tap; checkAge: number }
  | { type: 'lock'; tap: Tap }
  | { type: 'change_user'; userIndex: number }
  | { type: 'wait'; durationMs: number }
  | { type: 'go_back' | 'skip' | 'add_photo' | 'remove_photo' | 'submit' | 'complete_check' }
  | { type: 'leave_check' | 'send_now' };

export interface Step {
  action: Action;
  /** Each fault starts `delayMs` after the start of the action, and so can overlap later steps. */
  faults: { delayMs: number; fault: Fault }[];
}

export interface Scenario {
  /** The durations of successive storage writes, repeated in a cycle. */
  writeDelaysMs: number[];
  steps: Step[];
}

function preferValue<const Value>(usual: Value, ...others: Value[]) {
  return fc.oneof({ weight: 4, arbitrary: fc.constant(usual) }, fc.constantFrom(...others));
}

function buildRecord<Value>(fields: { [Key in keyof Value]: fc.Arbitrary<Value[Key]> }) {
  return fc.record(fields, { noNullPrototype: true }) as fc.Arbitrary<Value>;
}

const fault: fc.Arbitrary<Fault> = fc.oneof(
  buildRecord({ type: fc.constantFrom('recover', 'resolve_defects', 'synchronize') }),
  buildRecord({ type: preferValue('go_offline', 'revoke_tokens') }),
  buildRecord({ type: fc.constantFrom('unlock_from_other_phone', 'turn_key_off') }),
  buildRecord({
    type: fc.constant('jump_clock'),
    offsetMs: fc.constantFrom(11, -11, 9, -1, 31).map((minutes) => minutes * MINUTE_MS),
  }),
  buildRecord({ type: fc.constant('kill_process'), afterWriteCount: fc.nat(6) }),
  buildRecord({
    type: fc.constant('fail_writes'),
    afterWriteCount: fc.nat(3),
    writeCount: fc.constantFrom(1, 2, 5, Infinity),
  }),
  buildRecord({
    type: fc.constant('delay_responses'),
    delaysMs: fc.array(fc.constantFrom(0, 700, 1_900, 4_000, 20_000), { maxLength: 6 }),
  }),
  buildRecord({
    type: fc.constant('fail_requests'),
    fault: fc.constantFrom<RequestFault>('lost_response', 'gateway_json', 408, 422, 429, 500, 503),
    requestCount: fc.constantFrom(1, 3, 8),
  }),
  buildRecord({
    type: fc.constantFrom('lock_out_truck', 'delete_truck', 'deactivate_user'),
    isPushed: preferValue(true, false),
  }),
);

const tap = buildRecord<Tap>({
  isOtherTruck: preferValue(false, false, true),
  acknowledgeMode: preferValue('after_delay', 'after_leaving_field', 'never'),
  staleReadCount: preferValue(0, 2, 20),
  connectionLoss: fc.oneof(
    { weight: 2, arbitrary: fc.constant(undefined) },
    fc.constantFrom('before_read', 'before_write', 'mid_write', 'after_write', 'during_polling'),
  ),
});

const startCheck = buildRecord({
  type: fc.constant('start_check'),
  truckIndex: fc.constantFrom(0, 1),
});
const answer = buildRecord({
  type: fc.constant('answer'),
  isOk: preferValue(true, false),
  pressCount: preferValue(1, 2),
  photoCount: preferValue(1, 0, 2),
});
const okAnswer = answer.map((action) => ({ ...action, isOk: true }));
const unlock = buildRecord({ type: fc.constant('unlock'), tap, checkAge: preferValue(0, 0, 1, 2) });
const wait = buildRecord({ type: fc.constant('wait'), durationMs: preferValue(1, 2_500, 6_000) });

const anyAction: fc.Arbitrary<Action> = fc.oneof(
  buildRecord({ type: fc.constantFrom('go_back', 'skip', 'add_photo', 'remove_photo') }),
  buildRecord({ type: fc.constantFrom('go_back', 'submit', 'leave_check', 'send_now') }),
  buildRecord({ type: fc.constant('change_user'), userIndex: fc.nat(2) }),
  fc.oneof(buildRecord({ type: fc.constant('lock'), tap }), unlock, answer, startCheck),
);

const timedFault = buildRecord({ delayMs: fc.nat(30).map((count) => count * 50), fault });

function buildSteps(action: fc.Arbitrary<Action>, maxFaultCount = 0): fc.Arbitrary<Step[]> {
  const faults = fc.array(timedFault, { maxLength: maxFaultCount });
  return buildRecord({ action, faults }).map((step) => [step]);
}

function buildFaultStep(action: Action, stepFault: Fault): Step {
  return { action, faults: [{ delayMs: 0, fault: stepFault }] };
}

/** The clock leaves the validity of a pass and returns to it. */
const clockRoundTrip = fc
  .constantFrom(11 * MINUTE_MS, -MINUTE_MS)
  .map((jumpMs) =>
    [jumpMs, -jumpMs].map((offsetMs) =>
      buildFaultStep({ type: 'wait', durationMs: 1_500 }, { type: 'jump_clock', offsetMs }),
    ),
  );

const interruption: fc.Arbitrary<Step[]> = fc.oneof(
  { weight: 18, arbitrary: fc.constant<Step[]>([]) },
  {
    weight: 6,
    arbitrary: fc.array(
      fc.tuple(wait, fault).map((parts) => buildFaultStep(...parts)),
      { minLength: 1, maxLength: 2 },
    ),
  },
  { weight: 4, arbitrary: buildSteps(anyAction, 2) },
  clockRoundTrip,
);

const recoverySteps = (['resolve_defects', 'recover'] as const).map((type) =>
  buildFaultStep({ type: 'wait', durationMs: 1 }, { type }),
);

/** Uniformly random steps would seldom reach an unlock, so they interrupt whole checks. */
const checkSteps = fc
  .tuple(
    preferValue<Step[]>(recoverySteps, []),
    buildSteps(startCheck),
    interruption,
    buildSteps(fc.oneof(answer, okAnswer)),
    buildSteps(answer),
    interruption,
    buildSteps(answer),
    buildSteps(fc.constant({ type: 'complete_check' })),
    interruption,
    buildSteps(unlock, 2),
    interruption,
    buildSteps(unlock, 1),
    interruption,
  )
  .map((parts) => parts.flat());

export const scenarioArbitrary = buildRecord<Scenario>({
  writeDelaysMs: fc.array(fc.constantFrom(0, 0, 30, 200, 700), { minLength: 1, maxLength: 3 }),
  steps: fc.array(checkSteps, { minLength: 1, maxLength: 3 }).map((checks) => checks.flat()),
});
