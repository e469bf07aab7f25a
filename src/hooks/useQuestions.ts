import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Language, Question, QuestionCreate } from '@/api/schema';
import { getQuestionText } from '@/domain/questionText';
import { useLanguage } from '@/i18n/useLanguage';

import { useAccount, useApi } from './useAccount';
import { useListCacheUpdate } from './useListCacheUpdate';
import { useRepeatableCreate } from './useRepeatableCreate';

const QUESTIONS_KEY = ['questions'];

/** Includes the archived questions. */
export function useQuestions(): UseQueryResult<Question[]> {
  const api = useApi();
  return useQuery({
    queryKey: QUESTIONS_KEY,
    queryFn: async () => (await api.listQuestions()).items,
  });
}

/** Returns a function that discards the cached questions, after the server has added some. */
export function useQuestionCacheReset(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.resetQueries({ queryKey: QUESTIONS_KEY });
}

export function useQuestionLanguages(): Language[] {
  return useAccount()?.organisation?.languages ?? [];
}

/** Returns a function that gives a question's text in the user's language, or its fallback. */
export function useQuestionTitle(): (question: Pick<Question, 'texts'>) => string {
  const language = useLanguage();
  const languages = useQuestionLanguages();
  return ({ texts }) => getQuestionText(texts, language, languages).text;
}

/** Creates a question if `questionId` is undefined. */
export function useSaveQuestion(
  questionId?: string,
): UseMutationResult<Question, Error, QuestionCreate> {
  const api = useApi();
  const createQuestion = useRepeatableCreate<QuestionCreate, Question>(
    (request) => api.createQuestion(request),
    (id, values) => api.updateQuestion(id, values),
  );
  return useMutation({
    mutationFn: (values) =>
      questionId ? api.updateQuestion(questionId, values) : createQuestion(values),
    onSuccess: useListCacheUpdate<Question>(QUESTIONS_KEY),
  });
}

export function useSetQuestionArchived(): UseMutationResult<
  Question,
  Error,
  Pick<Question, 'id' | 'archived'>
> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, archived }) => api.updateQuestion(id, { archived }),
    onSuccess: useListCacheUpdate<Question>(QUESTIONS_KEY),
  });
}

export function useDeleteQuestion(questionId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.deleteQuestion(questionId) });
}
