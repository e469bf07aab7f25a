import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { StateMessage, type StateMessageProps } from './StateMessage';

/** Replaces a record that is no longer available, and leads back to the previous screen. */
export function NotFoundMessage(props: Partial<Omit<StateMessageProps, 'children'>>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      icon={SearchX}
      tone="neutral"
      title={t('catalogue.notFound')}
      message={t('errors.not_found')}
      {...props}
    >
      {navigation.canGoBack() && (
        <Button label={t('common.close')} variant="outline" onPress={() => navigation.goBack()} />
      )}
    </StateMessage>
  );
}
