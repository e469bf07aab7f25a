import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { memo } from 'react';

/** Memoised, because an SVG is the most expensive part of a row or button to render again. */
export const Icon = memo(function Icon({
  icon: Component,
  ...props
}: LucideProps & { icon: LucideIcon }) {
  return <Component {...props} />;
});
