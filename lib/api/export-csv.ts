import dayjs from 'dayjs';
import { getDeviceServices } from '../device/services';
import { api } from './client';

const EXPORT_TIMEOUT_MS = 120_000;
const BYTE_ORDER_MARK = '\uFEFF';
const EXPORT_PATHS = {
  codes: '/courses/{id}/codes/export',
  students: '/courses/{id}/students/export',
  attempts: '/quizzes/{id}/attempts/export',
} as const;

export type ExportType = keyof typeof EXPORT_PATHS;

/** Opens the share sheet with a course's codes or students, or with a quiz's attempts. */
export async function exportCsv(
  type: ExportType,
  id: string,
  filter: { batchId?: string } = {},
): Promise<void> {
  const csv = await api.get(EXPORT_PATHS[type], {
    path: { id },
    query: { ...filter, utcOffsetMin: dayjs().utcOffset() },
    timeoutMs: EXPORT_TIMEOUT_MS,
  });
  const fileName = `mirqat-${type}-${dayjs().format('YYYY-MM-DD-HHmm')}.csv`;
  // Excel needs the BOM, which decoding the reply can drop.
  const content = BYTE_ORDER_MARK + csv.replace(/^\uFEFF/, '');
  await getDeviceServices().sharing.shareCsv(fileName, content);
}
