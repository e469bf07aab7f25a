import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/shared/StateMessage';
import { Button } from '@/components/ui';
import { StarterOrAddButtons } from '@/screens/manager/parts/StarterLinks';

interface NoQuestionsMessageProps {
  /** Off while a checklist is being edited, because an import would open a second editor. */
  offersStarters?: boolean;
  onAdd: () => void;
}

export function NoQuestionsMessage({
  offersStarters = false,
  onAdd,
}: NoQuestionsMessageProps): ReactElement {
  const { t } = useTranslation();
  const addProps = { label: t('catalogue.questions.add'), onPress: onAdd };
  return (
    <StateMessage
      icon={ListChecks}
      title={t('catalogue.questions.emptyTitle')}
      message={t('catalogue.questions.emptyMessage')}
    >
      {offersStarters ? (
        <StarterOrAddButtons {...addProps} />
      ) : (
        <Button icon={Plus} {...addProps} />
      )}
    </StateMessage>
  );
}
