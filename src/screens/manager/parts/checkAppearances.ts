import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

import type { SessionState } from '@/api/schema';
import type { Tone } from '@/theme';

export const checkAppearances: Record<SessionState, { icon: LucideIcon; tone: Tone }> = {
  passed: { icon: Check, tone: 'success' },
  failed: { icon: X, tone: 'danger' },
  abandoned: { icon: Minus, tone: 'neutral' },
};
