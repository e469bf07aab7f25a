import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useServices } from '@/hooks/useRuntime';

export function PrivacyPolicyLink(): ReactElement | null {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { privacyPolicyUrl } = useServices();
  if (!privacyPolicyUrl) return null;
  return (
    <Button
      variant="ghost"
      size="sm"
      icon={ExternalLink}
      label={t('settings.privacyPolicy')}
      // A managed phone can have no browser.
      onPress={() => void openURL(privacyPolicyUrl).catch(showError)}
    />
  );
}
