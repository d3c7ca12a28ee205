import { formatCsv } from '../../lib/csv.ts';
import { formatCode } from './code-text.ts';
import type { SubscriptionCode } from './schemas.ts';

const LEFT_TO_RIGHT_MARK = '\u200E';

const LABELS = {
  ar: {
    headers: [
      'الرمز',
      'الحالة',
      'الطالب',
      'الأجهزة المرتبطة',
      'حدّ الأجهزة',
      'آخر يوم للتفعيل',
      'تاريخ التفعيل',
      'تاريخ الإنشاء',
    ],
    states: { unused: 'غير مستخدم', active: 'فعّال', expired: 'منتهٍ', revoked: 'ملغى' },
  },
  en: {
    headers: [
      'Code',
      'State',
      'Student',
      'Devices in use',
      'Device limit',
      'Last day to redeem',
      'Redeemed on',
      'Created on',
    ],
    states: { unused: 'Unused', active: 'Active', expired: 'Expired', revoked: 'Revoked' },
  },
};

/**
 * The hyphen keeps an all-digit code as text in Excel, but `2345E-67892` is still scientific
 * notation. An invisible mark, which redemption ignores, keeps that one as text too.
 */
function formatCodeCell(code: string): string {
  const text = formatCode(code);
  return Number.isNaN(Number(text)) ? text : LEFT_TO_RIGHT_MARK + text;
}

export function formatCodesCsv(
  codes: SubscriptionCode[],
  locale: keyof typeof LABELS,
  utcOffsetMin: number,
): string {
  const { headers, states } = LABELS[locale];
  const formatDate = (time: string | null): string | null =>
    time && new Date(Date.parse(time) + utcOffsetMin * 60_000).toISOString().slice(0, 10);

  const rows = codes.map((code) => [
    formatCodeCell(code.code),
    states[code.state],
    code.student?.displayName ?? null,
    code.devices.length,
    code.maxDevices,
    formatDate(code.expiresAt),
    formatDate(code.redeemedAt),
    formatDate(code.createdAt),
  ]);
  return formatCsv([headers, ...rows]);
}
