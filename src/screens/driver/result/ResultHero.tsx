import type { LucideIcon } from 'lucide-react-native';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/shared/useAnnouncement';
import { useIsCompact } from '@/components/shared/useIsCompact';
import { Text, useAnimatedTarget, usePulseScale } from '@/components/ui';
import { colors, gradients, radii, spacing, type Tone } from '@/theme';

interface ResultHeroProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
  isAwaitingTap: boolean;
}

export function ResultHero({
  tone,
  icon,
  title,
  message,
  isAwaitingTap,
}: ResultHeroProps): ReactElement {
  const isCompact = useIsCompact();
  const entranceScale = useAnimatedTarget(1, 0.6);
  const pulseScale = usePulseScale(isAwaitingTap);
  useAnnouncement(`${title} ${message}`);
  const Icon = isAwaitingTap ? SmartphoneNfc : icon;
  const diameter = isCompact ? 64 : 124;
  const discDiameter = diameter * 0.74;
  return (
    <View style={[styles.hero, !isCompact && styles.spacious]}>
      <View aria-hidden style={[styles.centered, { width: diameter, height: diameter }]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.ring, { transform: [{ scale: pulseScale }] }]}
        />
        <Animated.View
          style={[
            styles.centered,
            styles.disc,
            { width: discDiameter, height: discDiameter, transform: [{ scale: entranceScale }] },
          ]}
        >
          <Icon size={diameter * 0.42} color={gradients[tone][1]} />
        </Animated.View>
      </View>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          color={colors.textInverse}
          isCentered
        >
          {title}
        </Text>
        <Text variant={isCompact ? 'body' : 'lead'} color={colors.textInverse} isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.xs },
  spacious: { gap: spacing.md, paddingTop: 40, marginBottom: spacing.md },
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { borderRadius: radii.full, backgroundColor: colors.highlight },
  disc: { borderRadius: radii.full, backgroundColor: colors.surface },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
