// The long run of the invariants. It has the same tests as the main configuration, and is faster.

const [project] = require('../../../jest.config').projects;

process.env.INVARIANT_SEQUENCE_COUNT ??= '100000';

module.exports = {
  ...project,
  displayName: 'invariants',
  rootDir: '../../..',
  roots: [__dirname],
  transform: {
    // Compiled for Node, async functions stay native.
    '/(src|dev)/.*\\.ts$': [
      'babel-jest',
      { caller: { name: 'metro', platform: 'web', isServer: true } },
    ],
    ...project.transform,
  },
  // Looking up a global in Jest's sandbox is slow.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object'],
};
