import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/shared/StateMessage';
import { Button } from '@/components/ui';

export function NoQuestionsMessage({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={ListChecks}
      title={t('catalogue.questions.emptyTitle')}
      message={t('catalogue.questions.emptyMessage')}
    >
      <Button label={t('catalogue.questions.add')} icon={Plus} onPress={onAdd} />
    </StateMessage>
  );
}
