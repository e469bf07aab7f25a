import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import type { Defect } from '@/api/schema';
import { buildDefect, TODAY } from '@/testing/fleetFixtures';
import { openManagerHome } from '@/testing/fleetSteps';
import { enterText, pressButton, pressControl, setOnline } from '@/testing/renderApp';

jest.useFakeTimers();

async function openDefects(overrides: Partial<Defect> = {}) {
  const defect = buildDefect(overrides);
  const device = await openManagerHome({
    listDefects: async () => ({ items: [defect], nextCursor: null, openCount: 1, today: TODAY }),
    getDefect: async () => defect,
  });
  await pressButton(/Open defects/);
  return device;
}

async function fillResolution(overrides: Partial<Defect> = {}) {
  const device = await openDefects(overrides);
  await pressButton('Resolve');
  await enterText('What was done?', 'New brake hose');
  return device;
}

describe('the list', () => {
  test('loads a thumbnail, and the full photo only when it is opened', async () => {
    const { api } = await openDefects({ photos: [{ id: 'photo-1', note: null, uploaded: true }] });
    const getSizes = () => api.getCalls('getPhotoUrl').map(({ parameters }) => parameters[1]);
    expect(getSizes()).toEqual(['thumbnail']);

    await pressButton('Photo 1 of 1');

    expect(getSizes()).toEqual(['thumbnail', 'full']);
  });

  test('a defect that the server cannot find leads back to the list', async () => {
    const { api } = await openDefects();
    api.refuseCalls('getDefect', new ApiError(404, 'not_found'));
    await pressButton('Resolve');
    expect(screen.getByText('Not found')).toBeVisible();

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Resolve' })).toBeVisible();
  });

  test('a minor defect does not call a locked-out truck "Still in use"', async () => {
    await openDefects({ locksOut: false, lockoutDefectIds: ['other'] });

    expect(screen.getByText('Open')).toBeVisible();
    expect(screen.queryByText('Still in use')).toBeNull();
  });

  test.each([/FL-07/, 'Resolve'])('the screen behind %s has an offline state', async (name) => {
    await setOnline(await openDefects(), false);

    await pressButton(name);

    expect(screen.getByText('No connection')).toBeVisible();
  });
});

describe('resolving', () => {
  test('requires a note', async () => {
    const { api } = await fillResolution();
    await enterText('What was done?', ' \n ');

    await pressButton('Resolve and release truck');

    expect(screen.getByText('Write what was done about the defect.')).toBeVisible();
    expect(api.getCalls('resolveDefect')).toEqual([]);
  });

  test.each([
    [false, 'FL-07 is released'],
    [true, 'FL-07 is still locked out'],
  ])('reports the server’s truckLockedOut of %s as "%s"', async (truckLockedOut, expected) => {
    const { api } = await fillResolution();
    api.handlers.resolveDefect = async (id) => ({ resolvedDefectIds: [id], truckLockedOut });
    expect(screen.getByText('This releases FL-07')).toBeVisible();

    await pressButton('Resolve and release truck');

    expect(screen.getByRole('heading', { name: expected })).toBeVisible();
  });

  test('includes a related report only on request', async () => {
    const { api } = await fillResolution({
      relatedDefects: [buildDefect({ id: 'defect-2' })],
      lockoutDefectIds: ['defect-1', 'defect-2'],
    });
    expect(screen.getByText('FL-07 stays locked out')).toBeVisible();

    await pressControl('switch', 'Also resolve 1 other report');
    await pressButton('Resolve and release truck');

    expect(api.getCalls('resolveDefect')[0]?.parameters).toEqual([
      'defect-1',
      { note: 'New brake hose', relatedDefectIds: ['defect-2'] },
    ]);
  });

  test('keeps the note when the phone is offline', async () => {
    await setOnline(await fillResolution(), false);

    await pressButton('Resolve and release truck');

    expect(screen.getByText(/Prelift cannot be reached/)).toBeVisible();
    expect(screen.getByLabelText('What was done?')).toHaveDisplayValue('New brake hose');
  });

  test('shows the resolution of a manager who was first', async () => {
    const { api } = await fillResolution();
    api.refuseCalls('resolveDefect', new ApiError(409, 'defect_already_resolved'));
    api.handlers.getDefect = async () =>
      buildDefect({
        status: 'resolved',
        resolvedNote: 'Bled the brakes',
        resolvedAtLocal: `${TODAY}T07:00:00`,
      });

    await pressButton('Resolve and release truck');

    expect(screen.getByText('Someone has already resolved this defect.')).toBeVisible();
    expect(screen.getByText('Bled the brakes')).toBeVisible();
  });

  test('asks before discarding the note', async () => {
    await fillResolution();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});
