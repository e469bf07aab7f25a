import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openCheckRunner, pressButtons, submitCleanCheck } from '@/testing/driverSteps';

jest.useFakeTimers();

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

test('the photo page gives the answer no heading by default', async () => {
  await openCheckRunner();

  await pressButtons('YES', 'YES');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeVisible();
  expect(screen.queryByText(/Your answer/)).toBeNull();
});

describe('with a font scale of 2', () => {
  beforeEach(() => setFontScale(2));

  test('the photo page gives the answer as a heading', async () => {
    await openCheckRunner();

    await pressButtons('YES', 'YES');

    expect(screen.getByText(/Your answer/)).toBeVisible();
  });

  test('a passed check shows its countdown once', async () => {
    await openCheckRunner();

    await submitCleanCheck();

    expect(screen.getAllByRole('timer')).toHaveLength(1);
  });
});
