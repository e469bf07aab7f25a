import Constants from 'expo-constants';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/shared/Avatar';
import { LanguageSheet } from '@/components/shared/LanguageSheet';
import { Screen } from '@/components/shared/Screen';
import { Badge, BadgeRow, Caption, ListCard, ListRow, SectionHeading } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { useAccount } from '@/hooks/useAccount';
import { useRuntime } from '@/hooks/useRuntime';
import { useLanguage } from '@/i18n/useLanguage';
import type { ScreenProps } from '@/navigation/routes';
import { PrivacyPolicyLink } from '@/screens/parts/PrivacyPolicyLink';
import { changeLanguage } from '@/workflows/authentication';

import { DefectMailRow } from './DefectMailRow';
import { LeaveOrganisationRow } from './LeaveOrganisationRow';
import { SignOutButton } from './SignOutButton';
import { UploadSection } from './UploadSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const account = useAccount();
  const language = useLanguage();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  if (!account) return null;
  const { membership, organisation } = account;
  const isManager = membership?.role === 'manager' && membership.active;

  return (
    <Screen title={t('settings.title')} variant="cards" footer={<SignOutButton />}>
      <ListCard>
        <ListRow
          leading={<Avatar name={account.displayName} />}
          title={account.displayName}
          subtitle={account.email}
        >
          {membership && organisation && (
            <BadgeRow>
              <Badge tone="info" label={t(`settings.roles.${membership.role}`)} />
              {!isManager && <Badge label={organisation.name} />}
            </BadgeRow>
          )}
        </ListRow>
        <ListRow
          icon={Globe}
          tone="neutral"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
        {isManager && (
          <ListRow
            icon={Warehouse}
            tone="neutral"
            title={t('team.organisation.title')}
            subtitle={organisation?.name}
            onPress={() => navigation.navigate('Organisation')}
          />
        )}
        {isManager && <DefectMailRow />}
      </ListCard>
      <UploadSection />
      <SectionHeading title={t('settings.account')} />
      <ListCard>
        <ListRow
          icon={UserRoundPen}
          tone="neutral"
          title={t('account.name.title')}
          onPress={() => navigation.navigate('ChangeName')}
        />
        <ListRow
          icon={KeyRound}
          tone="neutral"
          title={t('account.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        {membership && <LeaveOrganisationRow />}
        <ListRow
          icon={Trash}
          tone="neutral"
          title={t('account.delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <PrivacyPolicyLink />
      <Caption isCentered>Prelift {Constants.expoConfig?.version}</Caption>
      {isChoosingLanguage && (
        <LanguageSheet
          onSelect={(selected) => void changeLanguage(runtime, selected)}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Screen>
  );
}
