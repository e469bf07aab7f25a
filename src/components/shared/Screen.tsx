import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomPadding } from '@/components/ui/useBottomPadding';
import { colors, spacing } from '@/theme';

import { HeaderFrame, ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useIsScrolled } from './useIsScrolled';
import { type RefreshHandler, usePullToRefresh } from './usePullToRefresh';
import { useScrollOverflow } from './useScrollOverflow';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';
import type { ScrollViewRef } from './useScrollToTop';

interface ScrollScreenProps {
  children: ReactNode;
  footer?: ReactNode;
  /** "plain" is white, for forms and prompts. "cards" is tinted, so that cards stand out. */
  variant?: 'plain' | 'cards';
  onRefresh?: RefreshHandler;
}

/** A title bar, scrolling content and fixed actions. */
export function Screen({
  children,
  footer,
  variant,
  onRefresh,
  ...headerProps
}: ScrollScreenProps & ScreenHeaderProps): ReactElement {
  return (
    <ScrollScreen
      header={<ScreenHeader {...headerProps} />}
      footer={footer}
      variant={variant}
      onRefresh={onRefresh}
    >
      {children}
    </ScrollScreen>
  );
}

/** A Screen with a header of its own. */
export function ScrollScreen({
  header,
  scrollViewRef: givenRef,
  children,
  footer,
  variant = 'plain',
  onRefresh,
}: ScrollScreenProps & { header: ReactNode; scrollViewRef?: ScrollViewRef }): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scrollViewRef = givenRef ?? ownRef;
  const contentRef = useScrollToFocusedInput(scrollViewRef);
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const { isScrolled, scrollProps } = useIsScrolled();
  const refreshControl = usePullToRefresh(onRefresh);
  const bottomPadding = useBottomPadding();
  return (
    <ScreenFrame
      footer={footer}
      hasFooterDivider={isOverflowing}
      backgroundColor={variant === 'plain' ? colors.surface : colors.background}
    >
      <HeaderFrame hasDivider={variant === 'cards' || isScrolled}>{header}</HeaderFrame>
      <ScrollView
        {...measurementProps}
        {...scrollProps}
        ref={scrollViewRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[
            styles.content,
            variant === 'cards' && styles.cards,
            { paddingBottom: footer ? spacing.md : bottomPadding },
          ]}
        >
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  cards: { paddingTop: spacing.lg },
});
