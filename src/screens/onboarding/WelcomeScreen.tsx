import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Forklift from 'lucide-react-native/icons/forklift';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroScreen } from '@/components/shared/HeroScreen';
import { HomeHero } from '@/components/shared/HomeHero';
import { useIsCompact } from '@/components/shared/useIsCompact';
import { Badge, Card, IconTile, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { colors, spacing } from '@/theme';

const CHOICES = [
  { name: 'join', icon: Forklift, routeName: 'JoinOrganisation' },
  { name: 'create', icon: Warehouse, routeName: 'CreateOrganisation' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isCompact = useIsCompact();
  return (
    <HeroScreen
      hero={
        <HomeHero
          overline={t('account.welcome')}
          title={account?.displayName ?? ''}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
      }
    >
      {CHOICES.map(({ name, icon, routeName }) => (
        <Card key={name} onPress={() => navigation.navigate(routeName)}>
          <View style={styles.row}>
            <IconTile icon={icon} size={isCompact ? 'md' : 'lg'} />
            <Badge label={t(`account.${name}.audience`)} />
          </View>
          <View style={styles.row}>
            <View style={styles.texts}>
              <Text variant={isCompact ? 'heading' : 'title'}>{t(`account.${name}.title`)}</Text>
              <Text color={colors.textSecondary}>{t(`account.${name}.description`)}</Text>
            </View>
            <ChevronRight size={24} color={colors.iconMuted} />
          </View>
        </Card>
      ))}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xs },
});
