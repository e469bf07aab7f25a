import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';

import { Gradient, Text, usePulseScale } from '@/components/ui';
import { colors, radii, shadows, spacing, tones } from '@/theme';

import { useAnnouncement } from './useAnnouncement';
import { useIsCompact } from './useIsCompact';

interface NfcPromptProps {
  title: string;
  message: string;
}

/** Pulsing rings, shown while the phone waits for a truck's module. */
export function NfcPrompt({ title, message }: NfcPromptProps): ReactElement {
  const isCompact = useIsCompact();
  const scale = usePulseScale(true);
  useAnnouncement(`${title}. ${message}`);
  const diameter = isCompact ? 170 : 300;
  const ringStyle = [
    styles.ring,
    { backgroundColor: tones.info.background, transform: [{ scale }] },
  ];
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View aria-hidden style={[styles.centered, getCircleStyle(diameter)]}>
        <Animated.View style={[ringStyle, styles.outerRing, getCircleStyle(diameter)]} />
        <Animated.View style={[ringStyle, getCircleStyle(diameter * 0.75)]} />
        <View style={[styles.core, getCircleStyle(diameter / 2)]}>
          <Gradient style={[styles.centered, getCircleStyle(diameter / 2)]}>
            <View>
              <SmartphoneNfc size={diameter / 4} color={colors.textInverse} strokeWidth={1.6} />
            </View>
          </Gradient>
        </View>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant={isCompact ? 'title' : 'display'} isCentered>
          {title}
        </Text>
        <Text variant={isCompact ? 'body' : 'lead'} color={colors.textSecondary} isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

function getCircleStyle(diameter: number): Pick<ViewStyle, 'width' | 'height' | 'borderRadius'> {
  return { width: diameter, height: diameter, borderRadius: radii.full };
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 40 },
  compact: { gap: spacing.lg },
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
  outerRing: { opacity: 0.45 },
  core: { boxShadow: shadows.raised },
  texts: { alignSelf: 'stretch', gap: 10, paddingHorizontal: spacing.sm },
});
