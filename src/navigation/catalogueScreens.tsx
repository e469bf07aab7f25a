import { ChecklistEditorScreen } from '@/screens/manager/checklists/ChecklistEditorScreen';
import { ChecklistQrScreen } from '@/screens/manager/checklists/ChecklistQrScreen';
import { ChecklistsScreen } from '@/screens/manager/checklists/ChecklistsScreen';
import { QuestionPickerScreen } from '@/screens/manager/checklists/QuestionPickerScreen';
import type { ReviewNoticeProps } from '@/screens/manager/checklists/ReviewNotice';
import { StarterChecklistsScreen } from '@/screens/manager/checklists/StarterChecklistsScreen';
import { WithdrawChecklistScreen } from '@/screens/manager/checklists/WithdrawChecklistScreen';
import { ArchivedQuestionsScreen } from '@/screens/manager/questions/ArchivedQuestionsScreen';
import { QuestionCatalogueScreen } from '@/screens/manager/questions/QuestionCatalogueScreen';
import { QuestionEditorScreen } from '@/screens/manager/questions/QuestionEditorScreen';

import { Stack } from './Stack';

export type CatalogueRoutes = {
  QuestionCatalogue: undefined;
  ArchivedQuestions: undefined;
  QuestionEditor: {
    /** Undefined creates a question. */
    questionId?: string;
    initialCategory?: string;
    /** The selection of the QuestionPicker below, to which the new question is added. */
    pickerQuestionIds?: string[];
  };
  Checklists: undefined;
  StarterChecklists: undefined;
  /** `pickedQuestionIds` is the result of the QuestionPicker. */
  ChecklistEditor:
    | { checklistId?: string; pickedQuestionIds?: string[]; reviewNotice?: ReviewNoticeProps }
    | undefined;
  QuestionPicker: { questionIds: string[] };
  ChecklistQr: { checklistId: string };
  WithdrawChecklist: { checklistId: string };
};

export const catalogueScreens = (
  <>
    <Stack.Screen name="QuestionCatalogue" component={QuestionCatalogueScreen} />
    <Stack.Screen name="ArchivedQuestions" component={ArchivedQuestionsScreen} />
    <Stack.Screen name="QuestionEditor" component={QuestionEditorScreen} />
    <Stack.Screen name="Checklists" component={ChecklistsScreen} />
    <Stack.Screen name="StarterChecklists" component={StarterChecklistsScreen} />
    <Stack.Screen name="ChecklistEditor" component={ChecklistEditorScreen} />
    <Stack.Screen name="QuestionPicker" component={QuestionPickerScreen} />
    <Stack.Screen name="ChecklistQr" component={ChecklistQrScreen} />
    <Stack.Screen name="WithdrawChecklist" component={WithdrawChecklistScreen} />
  </>
);
