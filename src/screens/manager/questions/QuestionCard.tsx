import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import type { Question } from '@/api/schema';
import { Card } from '@/components/ui';
import type { Navigation } from '@/navigation/routes';
import { colors } from '@/theme';

import { QuestionSummary } from './QuestionSummary';

export function QuestionCard({ question }: { question: Question }): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <Card onPress={() => navigation.navigate('QuestionEditor', { questionId: question.id })}>
      <QuestionSummary
        question={question}
        trailing={<ChevronRight size={20} color={colors.iconMuted} />}
      />
    </Card>
  );
}
