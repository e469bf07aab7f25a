import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StaleDataBanner } from '@/components/shared/ErrorState';
import { ListScreen } from '@/components/shared/ListScreen';
import { StateMessage } from '@/components/shared/StateMessage';
import { Button, SearchField, SectionHeading } from '@/components/ui';
import { searchMembers } from '@/domain/memberSearch';
import { useMemberList } from '@/hooks/useMembers';
import { useOrganisation } from '@/hooks/useOrganisation';
import type { ScreenProps } from '@/navigation/routes';
import { useScrollReset } from '@/screens/manager/parts/useScrollReset';
import { spacing } from '@/theme';

import { InviteCard } from './InviteCard';
import { MemberCard } from './MemberCard';

export function TeamScreen({ navigation }: ScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch: refetchMembers } = useMemberList();
  const organisationQuery = useOrganisation();
  const [searchText, setSearchText] = useState('');
  const scrollResetProps = useScrollReset(searchText);
  const { items: members = [], today = '' } = data ?? {};
  const isSearching = searchText.trim() !== '';
  const refetch = (): Promise<unknown> =>
    Promise.all([refetchMembers(), organisationQuery.refetch()]);

  const header = (
    <View style={styles.header}>
      {error && <StaleDataBanner error={error} onRetry={() => void refetch()} />}
      <InviteCard query={organisationQuery} />
      <SectionHeading
        title={t('team.activeCount', { count: members.filter(({ active }) => active).length })}
      />
    </View>
  );

  return (
    <ListScreen
      title={t('team.title')}
      toolbar={
        (data ? members.length > 1 : !error) && (
          <SearchField
            placeholder={t('team.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
      query={{ data, error, refetch }}
      emptyState={
        <StateMessage
          icon={SearchX}
          tone="neutral"
          title={t('team.noMatchTitle')}
          message={t('team.noMatchMessage')}
        >
          <Button variant="outline" label={t('team.showAll')} onPress={() => setSearchText('')} />
        </StateMessage>
      }
      list={{
        ...scrollResetProps,
        data: searchMembers(members, searchText),
        keyExtractor: ({ id }) => id,
        ListHeaderComponent: isSearching ? null : header,
        ListFooterComponent:
          members.length === 1 ? (
            <StateMessage
              icon={UserRoundPlus}
              title={t('team.emptyTitle')}
              message={t('team.emptyMessage')}
            />
          ) : null,
        ListFooterComponentStyle: styles.footer,
        renderItem: ({ item }) => (
          <MemberCard
            member={item}
            today={today}
            onPress={() => navigation.navigate('Member', { memberId: item.id })}
          />
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
});
