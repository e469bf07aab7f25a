import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import type { ApiClient } from '@/api/apiClient';
import { ApiError, NetworkError } from '@/api/apiError';
import { buildMember, buildOrganisation, withholdResponse } from '@/testing/accountSteps';
import { pressButtons } from '@/testing/driverSteps';
import { buildHistoryItem, TODAY } from '@/testing/fleetFixtures';
import { openManagerHome } from '@/testing/fleetSteps';
import { enterText, pressButton, pressControl, setOnline } from '@/testing/renderApp';

jest.useFakeTimers();

const check = buildHistoryItem();
const manager = buildMember({
  id: 'manager-1',
  displayName: 'Maya Lindqvist',
  role: 'manager',
  resetCodeAllowed: false,
});

async function openTeam(handlers: Partial<ApiClient> = {}) {
  const items = [
    buildMember({
      id: 'driver-3',
      displayName: 'Ali Demir',
      active: false,
      email: null,
      resetCodeAllowed: false,
    }),
    buildMember({ lastCheck: { ...check, fleetNumber: 'FL-07' } }),
    { ...manager },
  ];
  const device = await openManagerHome({
    getOrganisation: async () => buildOrganisation(),
    listMembers: async () => ({ items, today: TODAY }),
    updateMember: async (memberId, update) =>
      Object.assign(
        items.find(({ id }) => id === memberId)!,
        update,
      ),
    ...handlers,
  });
  await pressButton('Team');
  return device;
}

describe('the list', () => {
  test('shows a skeleton while loading', async () => {
    await openTeam({ listMembers: withholdResponse });

    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  test.each([
    [new NetworkError('offline'), 'No connection'],
    [new ApiError(403, 'forbidden'), 'Only a fleet manager can do this.'],
    [new ApiError(500, 'internal_error'), 'This did not load'],
  ])('%s shows "%s"', async (error, expected) => {
    await openTeam({ listMembers: () => Promise.reject(error) });

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('without drivers, asks to share the code', async () => {
    await openTeam({ listMembers: async () => ({ items: [manager], today: TODAY }) });

    expect(screen.getByText('No drivers yet')).toBeVisible();
  });

  test('shows the last check in the organisation’s time', async () => {
    await openTeam();

    expect(screen.getByText('FL-07 · today, 06:12')).toBeVisible();
  });

  test('the search ignores case and accents', async () => {
    await openTeam();

    await enterText('Name or email', ' ÖKAFOR ');

    expect(screen.getByText(/Ali|Dana|Maya/)).toHaveTextContent('Dana Okafor');
  });
});

describe('the invite code', () => {
  test('is shared through the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openTeam();

    await pressButton('Share');

    expect(share).toHaveBeenCalledWith({
      message: expect.stringMatching(/North Depot.*ACDE-3467/),
    });
  });

  test('is replaced after a confirmation', async () => {
    const { api } = await openTeam({
      rotateInviteCode: async () => buildOrganisation({ inviteCode: 'HJKM9999' }),
    });
    api.handlers.getOrganisation = withholdResponse;

    await pressButtons('New code', 'Replace code');

    expect(screen.getByText('HJKM-9999')).toBeVisible();
  });

  test('can be reloaded after a failure', async () => {
    const { api } = await openTeam({
      getOrganisation: () => Promise.reject(new ApiError(500, null)),
    });
    api.handlers.getOrganisation = async () => buildOrganisation();

    await pressButton(/The invite code did not load/);

    expect(screen.getByText('ACDE-3467')).toBeVisible();
  });
});

describe('a member', () => {
  async function demoteOwnAccount() {
    await pressButton(/Maya/);
    await pressButton(/^Role/);
    await pressControl('radio', /^Driver/);
    await pressButton('Change role');
  }

  test('lists that member’s checks', async () => {
    await openTeam({
      listHistory: async (filter) => ({
        items: filter?.driverId === 'driver-1' ? [check] : [],
        nextCursor: null,
        today: TODAY,
      }),
    });

    await pressButton(/Dana/);

    expect(screen.getByRole('button', { name: /FL-07/ })).toBeVisible();
  });

  test('a deactivation shows in the list', async () => {
    await openTeam();

    await pressButtons('Dana Okafor', 'Deactivate', 'Deactivate', 'Back');

    expect(screen.getByRole('button', { name: /Dana/ })).toHaveTextContent(/Deactivated/);
  });

  test('a deactivation fails visibly offline', async () => {
    const device = await openTeam();
    await pressButton(/Dana/);
    await setOnline(device, false);

    await pressButtons('Deactivate', 'Deactivate');

    expect(screen.getByText(/Prelift cannot be reached/)).toBeVisible();
    expect(screen.queryByText('Deactivated')).toBeNull();
  });

  test('a reset code shows with its email', async () => {
    await openTeam({
      issueResetCode: async () => ({
        code: 'HJKM9999',
        email: 'dana@example.com',
        expiresAt: '',
        lifetimeMinutes: 30,
      }),
    });

    await pressButtons('Dana Okafor', 'Create a reset code');

    expect(screen.getByText('HJKM-9999')).toBeVisible();
    expect(screen.getByText('dana@example.com')).toBeVisible();
  });

  test('a driver who was a manager is pointed to the mailed reset code', async () => {
    const items = [buildMember({ resetCodeAllowed: false })];
    await openTeam({ listMembers: async () => ({ items, today: TODAY }) });

    await pressButton('Dana Okafor');

    expect(screen.getByText(/Everyone else gets one by email/)).toBeVisible();
  });

  test.each([/Maya/, /Ali/])(
    '%s gets neither a reset code nor an activation change',
    async (name) => {
      await openTeam();

      await pressButton(name);

      expect(screen.getByText('Team member')).toBeVisible();
      expect(screen.queryByRole('button', { name: /reset code|activate/ })).toBeNull();
    },
  );

  test('the last manager’s demotion is refused', async () => {
    const { api } = await openTeam();
    api.refuseCalls('updateMember', new ApiError(409, 'last_manager'));

    await demoteOwnAccount();

    expect(screen.getByText(/needs a fleet manager/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Role: Fleet manager' })).toBeVisible();
  });

  test('the user’s own demotion applies without an account refresh', async () => {
    const { api } = await openTeam();
    api.handlers.getAccount = withholdResponse;

    await demoteOwnAccount();

    expect(screen.getByRole('button', { name: 'Start check' })).toBeVisible();
  });
});
