import { useEffect, useEffectEvent, useState } from 'react';

import type { CheckSession } from '@/domain/checkSession';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useRuntime } from '@/hooks/useRuntime';
import { saveDefectNote } from '@/workflows/checkProgress';

const SAVE_DELAY_MS = 800;

interface DefectNote {
  note: string;
  setNote: (note: string) => void;
  saveNote: () => Promise<void>;
}

/** Saves in each typing pause and on leaving, since every save of an ended check is uploaded. */
export function useDefectNote(session: CheckSession, questionId: string): DefectNote {
  const runtime = useRuntime();
  const showError = useErrorToast();
  const [note, setNote] = useState(session.answers[questionId]?.note ?? '');
  const saveNote = (): Promise<void> => saveDefectNote(runtime, session.id, questionId, note);
  const saveInBackground = useEffectEvent(() => void saveNote().catch(showError));

  useEffect(() => {
    const timer = setTimeout(() => saveInBackground(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [note]);
  useEffect(() => () => saveInBackground(), []);

  return { note, setNote, saveNote };
}
