import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones } from '@/theme';

import { Icon } from './Icon';

const sizes = {
  md: { width: 44, borderRadius: radii.input, iconSize: 22 },
  lg: { width: 72, borderRadius: 20, iconSize: 34 },
  xl: { width: 112, borderRadius: radii.full, iconSize: 52 },
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof sizes;
}

export function IconTile({ icon, tone = 'info', size = 'md' }: IconTileProps): ReactElement {
  const { width, borderRadius, iconSize } = sizes[size];
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width, height: width, borderRadius, backgroundColor: background }]}
    >
      <Icon icon={icon} size={iconSize} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
