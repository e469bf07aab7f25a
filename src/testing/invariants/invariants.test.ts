import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { runScenario } from './runScenario';
import { type Scenario, scenarioArbitrary } from './scenario';

type Outcome = Awaited<ReturnType<typeof runScenario>>;

const numRuns = Number(process.env.INVARIANT_SEQUENCE_COUNT ?? 300);
const seed = Number(process.env.INVARIANT_SEED ?? 1);
const parameters = { numRuns, seed, unbiased: true, includeErrorInReport: true };

// The injected faults create many errors, and Jest's deep stack traces make each one slow.
Error.stackTraceLimit = 5;
jest.useFakeTimers();
jest.setTimeout(60_000 + numRuns * 1_000);

const outcomesByHash = new Map<string, Outcome>();

/** Every property judges the same sequences, so each sequence runs once. */
async function getOutcome(scenario: Scenario) {
  const hash = createHash('sha1').update(JSON.stringify(scenario)).digest('base64');
  const outcome = outcomesByHash.get(hash) ?? (await runScenario(scenario));
  outcomesByHash.set(hash, outcome);
  return outcome;
}

test.each<[string, keyof Outcome['violations']]>([
  ['an unlock is written only for a valid pass of a truck with no known lock-out', 'wrongUnlocks'],
  ['unlockConfirmed implies that the module reported unlocked', 'falseConfirmations'],
  ['every check and photo reaches the server exactly once, under its author', 'lostChecks'],
])('%s', (_name, violationType) =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      expect((await getOutcome(scenario)).violations[violationType]).toEqual([]);
    }),
    parameters,
  ),
);

describe('the generator', () => {
  const scenarios = fc.sample(scenarioArbitrary, { ...parameters, numRuns: 300 });

  test.each<[keyof Outcome['coverage'], number]>([
    ['unlock', 45],
    ['confirmation', 33],
    ['upload', 90],
    ['photoUpload', 25],
    ['shutdown', 8],
    ['kill', 20],
  ])('reaches "%s" in more than %d percent of the sequences', async (event, minimumPercentage) => {
    let count = 0;
    for (const scenario of scenarios) count += Number((await getOutcome(scenario)).coverage[event]);

    expect((100 * count) / scenarios.length).toBeGreaterThan(minimumPercentage);
  });
});
