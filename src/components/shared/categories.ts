import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleParking from 'lucide-react-native/icons/circle-parking';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Droplets from 'lucide-react-native/icons/droplets';
import Forklift from 'lucide-react-native/icons/forklift';
import Frame from 'lucide-react-native/icons/frame';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Joystick from 'lucide-react-native/icons/joystick';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';

const categoryIcons = {
  brakes: CircleParking,
  steering: LifeBuoy,
  forks: Forklift,
  mast: MoveVertical,
  hydraulics: Droplets,
  tyres: CircleDot,
  structure: Frame,
  safety: ShieldCheck,
  controls: Joystick,
  lights: Lightbulb,
  battery: BatteryCharging,
  fuel: Fuel,
  fluids: Gauge,
  bodywork: PaintRoller,
  general: ClipboardCheck,
};

type BuiltInCategory = keyof typeof categoryIcons;

export const BUILT_IN_CATEGORIES = Object.keys(categoryIcons);

export function isBuiltInCategory(category: string): category is BuiltInCategory {
  return BUILT_IN_CATEGORIES.includes(category);
}

export function getCategoryIcon(category: string): LucideIcon {
  return isBuiltInCategory(category) ? categoryIcons[category] : Tag;
}

/** A manager's own category shows as typed. */
export function getCategoryLabel(category: string, t: TFunction): string {
  return isBuiltInCategory(category) ? t(`common.categories.${category}`) : category;
}
