import { type CsvColumn, formatLocalDate } from '../exports/csv-export.ts';
import { formatCode } from './code-text.ts';
import type { SubscriptionCode } from './schemas.ts';

const LEFT_TO_RIGHT_MARK = '\u200E';

const STATE_LABELS = {
  ar: { unused: 'غير مستخدم', active: 'فعّال', expired: 'منتهٍ', revoked: 'ملغى' },
  en: { unused: 'Unused', active: 'Active', expired: 'Expired', revoked: 'Revoked' },
};

/**
 * The hyphen keeps an all-digit code as text in Excel, but `2345E-67892` is still scientific
 * notation. An invisible mark, which redemption ignores, keeps that one as text too.
 */
function formatCodeCell(code: string): string {
  const text = formatCode(code);
  return Number.isNaN(Number(text)) ? text : LEFT_TO_RIGHT_MARK + text;
}

export const CODE_CSV_COLUMNS: CsvColumn<SubscriptionCode>[] = [
  { ar: 'الرمز', en: 'Code', getCell: (row) => formatCodeCell(row.code) },
  { ar: 'الحالة', en: 'State', getCell: (row, { locale }) => STATE_LABELS[locale][row.state] },
  { ar: 'الطالب', en: 'Student', getCell: (row) => row.student?.displayName ?? null },
  { ar: 'الأجهزة المرتبطة', en: 'Devices in use', getCell: (row) => row.devices.length },
  { ar: 'حدّ الأجهزة', en: 'Device limit', getCell: (row) => row.maxDevices },
  {
    ar: 'آخر يوم للتفعيل',
    en: 'Last day to redeem',
    getCell: (row, format) => formatLocalDate(row.expiresAt, format),
  },
  {
    ar: 'تاريخ التفعيل',
    en: 'Redeemed on',
    getCell: (row, format) => formatLocalDate(row.redeemedAt, format),
  },
  {
    ar: 'تاريخ الإنشاء',
    en: 'Created on',
    getCell: (row, format) => formatLocalDate(row.createdAt, format),
  },
];
