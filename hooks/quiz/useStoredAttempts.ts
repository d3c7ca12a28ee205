import { useEffect, useState } from 'react';
import { useCollection } from '@/hooks/app/useCollection';
import { useStorageUserId } from '@/hooks/app/useUser';
import { type StoredAttempt, storedAttempts } from '@/lib/quiz/stored-attempts';

export interface AttemptFilter {
  courseId?: string;
  quizId?: string;
}

/** The attempts on this phone that match `filter`: those still open, and those not yet sent. */
export function useStoredAttempts({ courseId, quizId }: AttemptFilter): {
  openAttempts: StoredAttempt[];
  unsentAttempts: StoredAttempt[];
} {
  const attempts = (useCollection(storedAttempts) ?? []).filter(
    (attempt) =>
      (!courseId || attempt.courseId === courseId) && (!quizId || attempt.quizId === quizId),
  );
  return {
    openAttempts: attempts.filter((attempt) => attempt.status === 'open'),
    unsentAttempts: attempts.filter((attempt) => attempt.status !== 'open'),
  };
}

/**
 * One attempt: undefined until it is read, and null if it is not on this phone. Screens navigate on
 * this value, so it is read from storage and not from a cached list, which can lag behind a write.
 */
export function useStoredAttempt(attemptId: string): StoredAttempt | null | undefined {
  const userId = useStorageUserId();
  const [attempt, setAttempt] = useState<StoredAttempt | null>();

  useEffect(() => {
    let latestReadId = 0;
    async function readAttempt(): Promise<void> {
      const readId = ++latestReadId;
      const storedAttempt = await storedAttempts.get(userId, attemptId);
      if (readId === latestReadId) setAttempt(storedAttempt ?? null);
    }
    void readAttempt();
    const unsubscribe = storedAttempts.subscribe(readAttempt);
    return () => {
      latestReadId += 1;
      unsubscribe();
    };
  }, [userId, attemptId]);

  return attempt;
}
