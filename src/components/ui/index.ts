export { Badge, BadgeRow } from './Badge';
export { Banner } from './Banner';
export { Button, type ButtonProps } from './Button';
export { Card } from './Card';
export { Chip, ChipRow } from './Chip';
export { Field, FieldError } from './Field';
export { FLOATING_BUTTON_CLEARANCE, FloatingButton } from './FloatingButton';
export { FormInput } from './FormInput';
export { Gradient } from './Gradient';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { Input } from './Input';
export { isTextLarge } from './isTextLarge';
export { ListCard, ListRow, RowContent } from './ListRow';
export {
  ReducedMotionProvider,
  useAnimatedTarget,
  usePulseScale,
  useReducedMotion,
  useSlideOffset,
} from './motion';
export { NumberTile } from './NumberTile';
export { type Option, OptionRow, OptionSheet } from './OptionSheet';
export { ProgressBar } from './ProgressBar';
export { SearchField } from './SearchField';
export { SectionHeading } from './SectionHeading';
export { SegmentedControl } from './SegmentedControl';
export { SelectField } from './SelectField';
export { Sheet } from './Sheet';
export { SwitchRow } from './SwitchRow';
export { Caption, Text } from './Text';
