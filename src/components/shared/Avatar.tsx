import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { radii, type Tone, tones } from '@/theme';

function getInitials(name: string): string {
  const [first = '', ...others] = name.split(' ').map(([initial = '']) => initial);
  return `${first}${others.pop() ?? ''}`.toUpperCase();
}

export function Avatar({ name, tone = 'info' }: { name: string; tone?: Tone }): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: background }]}>
      <Text variant="bodyStrong" color={foreground} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
