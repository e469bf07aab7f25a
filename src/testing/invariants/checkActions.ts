import type { RunnerEvent } from '@/domain/checkRunner';
import { addDefectPhoto, dispatchRunnerEvent, removeDefectPhoto } from '@/workflows/checkProgress';

import { brakeQuestion } from '../fixtures';
import type { CheckModel } from './oracle';
import type { Simulation } from './simulation';

/** Presses what the runner's current page offers, and notes what the page then shows as accepted. */
export class CheckActions {
  constructor(
    private readonly simulation: Simulation,
    private readonly check: CheckModel,
  ) {}

  private get session() {
    return this.simulation.runtime.stores.sessions.getRecord(this.check.id);
  }

  private get question() {
    const { session } = this;
    const { questions } = this.simulation.environment.device.snapshot;
    return session?.state === 'in_progress' ? questions[session.questionIndex] : undefined;
  }

  async answerQuestion({ isOk = true, pressCount = 1, photoCount = 1 } = {}) {
    const { question, check } = this;
    if (!question) return;
    const questionId = question.id;
    const value = isOk === (question.okAnswer === 'yes') ? 'yes' : 'no';
    const isAccepted = await this.dispatchEvent({ type: 'answer', questionId, value }, pressCount);
    const isShown = this.session?.answers[questionId]?.value === value;
    if (question === brakeQuestion && !isOk) {
      if (isShown || (isAccepted && this.session?.endReason !== 'expired')) this.recordShutdown();
      // The app was killed during the press, and can have sent the shutdown without writing it.
      else if (!isAccepted) check.hasUnwrittenShutdown = true;
      return;
    }
    if (isShown && check.answers.get(questionId) !== value) {
      this.clearAnswer(questionId);
      check.answers.set(questionId, value);
    }
    if (!this.session?.isReportingDefect) return;
    for (let index = 0; index < photoCount; index += 1) await this.addPhoto();
    await this.dispatchEvent({
      type: 'finish_report',
      questionId,
      isPhotoUnavailable: photoCount === 0,
    });
  }

  async skipQuestion() {
    const questionId = this.question?.id;
    if (!questionId) return;
    await this.dispatchEvent({ type: 'skip', questionId });
    if (this.session?.skippedQuestionIds.includes(questionId)) this.clearAnswer(questionId);
  }

  async goBack() {
    const questionIndex = (this.session?.questionIndex ?? 0) - 1;
    await this.dispatchEvent({ type: 'open_page', questionIndex });
  }

  async addPhoto() {
    const { session, check, simulation } = this;
    const reportedQuestion = session?.isReportingDefect ? this.question : undefined;
    const question = session?.endReason === 'shutdown' ? brakeQuestion : reportedQuestion;
    const photos = check.photos.filter(({ questionId }) => questionId === question?.id);
    if (!question || photos.length === 5) return;
    const uri = `file:///cache/${simulation.environment.device.createUuid()}.jpg`;
    const isAccepted = await simulation.runOperation((runtime) =>
      addDefectPhoto(runtime, check.id, question, uri),
    );
    if (isAccepted || this.findPhoto(uri)) check.photos.push({ questionId: question.id, uri });
  }

  async removePhoto() {
    const { check } = this;
    const uri = check.photos.at(-1)?.uri;
    const photo = uri && this.question && this.findPhoto(uri);
    if (!photo) return;
    await this.simulation.runOperation((runtime) => removeDefectPhoto(runtime, check.id, photo.id));
    if (!this.session?.photos.some(({ id }) => id === photo.id)) check.photos.pop();
  }

  async submitCheck() {
    if (this.session?.state !== 'in_progress') return;
    this.simulation.environment.oracle.recordSubmit(this.check);
    await this.dispatchEvent({ type: 'submit' });
  }

  async completeCheck() {
    for (let count = 0; count < 3 && this.question; count += 1) await this.answerQuestion();
    await this.submitCheck();
  }

  private recordShutdown() {
    const { oracle } = this.simulation.environment;
    oracle.addRestriction(this.check.id, 'shutdown');
    oracle.addRestriction(this.check.id, 'local_lock_out');
    if (this.simulation.appProcess.isStorageSettled()) oracle.markDurable();
  }

  private clearAnswer(questionId: string) {
    const { check } = this;
    check.answers.delete(questionId);
    check.photos = check.photos.filter((photo) => photo.questionId !== questionId);
    check.passedAt = undefined;
  }

  private findPhoto(uri: string) {
    const { photoUris } = this.simulation.environment.device.photoFiles;
    return this.session?.photos.find(({ id }) => photoUris.get(id) === uri);
  }

  private dispatchEvent(event: RunnerEvent, pressCount = 1) {
    return this.simulation.runOperation(async (runtime) => {
      const presses = Array.from({ length: pressCount }, () =>
        dispatchRunnerEvent(runtime, this.check.id, event),
      );
      // The action lasts until every press has ended, also if one fails.
      await Promise.allSettled(presses);
      await Promise.all(presses);
    });
  }
}
