import type { ChecklistSnapshot } from '@/api/schema';
import type { RunnerEvent } from '@/domain/checkRunner';

/** Each part selects what it shows from the session, so that an answer renders little again. */
export interface RunnerPageProps {
  sessionId: string;
  snapshot: ChecklistSnapshot;
  onEvent: (event: RunnerEvent) => void;
}
