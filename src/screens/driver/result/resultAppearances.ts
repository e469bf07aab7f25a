import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Minus from 'lucide-react-native/icons/minus';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';

import type { ResultStatus } from '@/domain/resultStatus';

export const resultHeroes = {
  passed: { tone: 'success', icon: Check, titleKey: 'driver.result.passed' },
  completed: { tone: 'neutral', icon: Check, titleKey: 'driver.result.passed' },
  unlocked: { tone: 'success', icon: LockOpen, titleKey: 'driver.result.unlocked' },
  unconfirmed: { tone: 'warning', icon: TriangleAlert, titleKey: 'driver.result.unconfirmed' },
  expired: { tone: 'warning', icon: TimerOff, titleKey: 'nfc.failures.expired.title' },
  truck_removed: {
    tone: 'warning',
    icon: CircleQuestionMark,
    titleKey: 'nfc.failures.truck_removed.title',
  },
  locked_out: { tone: 'danger', icon: Lock, titleKey: 'nfc.failures.locked_out.title' },
  shutdown: { tone: 'danger', icon: Lock, titleKey: 'driver.result.locked' },
  photo_missing: { tone: 'danger', icon: Lock, titleKey: 'driver.result.locked' },
  released: { tone: 'neutral', icon: Wrench, titleKey: 'driver.result.released' },
  cancelled: { tone: 'neutral', icon: Minus, titleKey: 'driver.result.cancelled' },
} as const satisfies Record<ResultStatus, unknown>;

const passedBadge = {
  tone: 'success',
  icon: Check,
  labelKey: 'common.checkStates.passed',
} as const;
const failedBadge = { tone: 'danger', icon: X, labelKey: 'common.checkStates.failed' } as const;

export const resultBadges = {
  passed: { tone: 'info', icon: LockOpen, labelKey: 'driver.home.readyToUnlock' },
  completed: passedBadge,
  unlocked: passedBadge,
  truck_removed: passedBadge,
  unconfirmed: { tone: 'warning', icon: TriangleAlert, labelKey: 'driver.home.unconfirmed' },
  expired: { tone: 'warning', icon: TimerOff, labelKey: 'driver.home.expired' },
  locked_out: { tone: 'danger', icon: Lock, labelKey: 'common.lockedOut' },
  shutdown: failedBadge,
  photo_missing: failedBadge,
  released: failedBadge,
  cancelled: { tone: 'neutral', icon: Minus, labelKey: 'common.checkStates.abandoned' },
} as const satisfies Record<ResultStatus, unknown>;
