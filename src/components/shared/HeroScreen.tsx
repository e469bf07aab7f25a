import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/ui';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import { gradients, radii, spacing, type Tone } from '@/theme';

import { ScreenFrame } from './ScreenFrame';
import { useIsScrolled } from './useIsScrolled';
import { type RefreshHandler, usePullToRefresh } from './usePullToRefresh';
import { useScrollOverflow } from './useScrollOverflow';
import { useScrollToTop } from './useScrollToTop';

const CARD_OVERLAP = spacing.xxl;

interface HeroScreenProps {
  hero: ReactNode;
  /** A new value scrolls the hero back into view. */
  heroKey?: string;
  tone?: Tone;
  /** The first child overlaps the gradient, so it should be a card. */
  children: ReactNode;
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
}

/** A gradient header with cards that overlap it. */
export function HeroScreen({
  hero,
  heroKey,
  tone = 'info',
  children,
  footer,
  onRefresh,
}: HeroScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { isScrolled, scrollProps } = useIsScrolled();
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const refreshControl = usePullToRefresh(onRefresh, top);
  const bottomPadding = useBottomPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef, heroKey);
  return (
    <ScreenFrame footer={footer} hasFooterDivider={isOverflowing} statusBarStyle="light">
      <ScrollView
        {...measurementProps}
        {...scrollProps}
        ref={scrollViewRef}
        refreshControl={refreshControl}
      >
        <Gradient tone={tone} style={[styles.hero, { paddingTop: top + spacing.md }]}>
          {hero}
        </Gradient>
        <View style={[styles.content, { paddingBottom: footer ? spacing.md : bottomPadding }]}>
          {children}
        </View>
      </ScrollView>
      {/* Keeps the light status bar readable over scrolled cards. */}
      {isScrolled && (
        <View style={[styles.statusBar, { height: top, backgroundColor: gradients[tone][0] }]} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: 20,
    paddingBottom: CARD_OVERLAP + 20,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  content: { gap: spacing.md, marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.lg },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
});
