import type { HttpClient } from '../httpClient';
import type { Question, QuestionCreate, QuestionList, QuestionUpdate } from '../schema';

export interface QuestionApi {
  listQuestions(): Promise<QuestionList>;
  createQuestion(question: QuestionCreate): Promise<Question>;
  updateQuestion(questionId: string, update: QuestionUpdate): Promise<Question>;
  deleteQuestion(questionId: string): Promise<void>;
}

export function createQuestionApi(http: HttpClient): QuestionApi {
  return {
    listQuestions: () => http.sendRequest({ url: '/questions' }),
    createQuestion: (data) => http.sendRequest({ method: 'POST', url: '/questions', data }),
    updateQuestion: (id, data) =>
      http.sendRequest({ method: 'PATCH', url: `/questions/${id}`, data }),
    deleteQuestion: (id) => http.sendRequest({ method: 'DELETE', url: `/questions/${id}` }),
  };
}
