import { Image, type ImageSource } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

interface PhotoThumbnailProps {
  /** Null shows `placeholderIcon` alone. */
  source: ImageSource | null;
  accessibilityLabel: string;
  onPress: () => void;
  size?: number;
  placeholderIcon?: LucideIcon;
}

export function PhotoThumbnail({
  source,
  accessibilityLabel,
  onPress,
  size = 64,
  placeholderIcon: PlaceholderIcon = ImageIcon,
}: PhotoThumbnailProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.thumbnail,
        { width: size, height: size },
        pressed && styles.pressed,
      ]}
    >
      <PlaceholderIcon size={22} color={colors.textSecondary} />
      {source && <Photo source={source} contentFit="cover" />}
    </Pressable>
  );
}

export function PhotoRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface PhotoProps {
  source: ImageSource;
  contentFit: 'cover' | 'contain';
  onError?: () => void;
}

/** Fills its parent. Phones are shared, so no photo is cached on disk. */
export function Photo(props: PhotoProps): ReactElement {
  return (
    <Image
      {...props}
      accessibilityLabel=""
      cachePolicy="memory"
      recyclingKey={props.source.uri}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.divider,
  },
  pressed: { opacity: 0.7 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
