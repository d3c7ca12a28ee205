import type { Database } from '../../database/query.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Session } from '../accounts/sessions.ts';
import { loadLectureVideo } from '../media/stream-access.ts';
import { upsertProgress } from './queries.ts';
import type { LectureProgress, ProgressReport } from './schemas.ts';

/** Rounds every position to a whole second within the lecture. */
function clampReport(report: ProgressReport, durationSec: number): ProgressReport {
  const clampSecond = (second: number): number => Math.min(Math.round(second), durationSec);
  return {
    ageSec: report.ageSec,
    positionSec: clampSecond(report.positionSec),
    watchedRanges: report.watchedRanges.map(([start, end]) => [
      clampSecond(start),
      clampSecond(end),
    ]),
  };
}

export async function saveProgress(
  database: Database,
  session: Session,
  lectureId: string,
  report: ProgressReport,
): Promise<LectureProgress> {
  const { durationSec } = await loadLectureVideo(database, { lectureId, sessionId: session.id });
  const progress = await upsertProgress(
    database,
    session.userId,
    { id: lectureId, durationSec },
    clampReport(report, durationSec),
  );
  if (!progress) throw createNotFoundError('Lecture', lectureId);
  return progress;
}
