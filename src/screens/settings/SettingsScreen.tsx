import Constants from 'expo-constants';
import Globe from 'lucide-react-native/icons/globe';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSheet } from '@/components/shared/LanguageSheet';
import { Screen } from '@/components/shared/Screen';
import { Badge, BadgeRow, Caption, ListCard, ListRow } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { useAccount } from '@/hooks/useAccount';
import { useRuntime } from '@/hooks/useRuntime';
import { useLanguage } from '@/i18n/useLanguage';
import { changeLanguage } from '@/workflows/authentication';

import { SignOutButton } from './SignOutButton';
import { UploadSection } from './UploadSection';

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const account = useAccount();
  const language = useLanguage();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  if (!account) return null;
  const { membership, organisation } = account;

  return (
    <Screen title={t('settings.title')} variant="cards">
      <ListCard>
        <ListRow icon={UserRound} title={account.displayName} subtitle={account.email}>
          {membership && organisation && (
            <BadgeRow>
              <Badge tone="info" label={t(`settings.roles.${membership.role}`)} />
              <Badge label={organisation.name} />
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
      </ListCard>
      <UploadSection />
      <SignOutButton />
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
