import Forklift from 'lucide-react-native/icons/forklift';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '@/components/ui';
import { colors, shadows } from '@/theme';

export function Logo({ size = 96 }: { size?: number }): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.shadow, shape]}>
      <Gradient style={[styles.logo, shape]}>
        <View aria-hidden>
          <Forklift size={size * 0.56} color={colors.textInverse} strokeWidth={1.8} />
        </View>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: shadows.primary },
  logo: { alignItems: 'center', justifyContent: 'center' },
});
