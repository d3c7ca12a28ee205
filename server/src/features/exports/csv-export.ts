import type { Response } from 'express';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { formatCsv } from '../../lib/csv.ts';
import { selectUserById } from '../accounts/queries.ts';
import type { User } from '../accounts/schemas.ts';
import type { Session } from '../accounts/sessions.ts';

export const exportQuerySchema = z.object({
  utcOffsetMin: z.coerce.number().int().min(-840).max(840).default(0),
});

interface ExportFormat {
  locale: User['locale'];
  utcOffsetMin: number;
}

/** A column's header in each locale, and its cell in each row. */
export interface CsvColumn<Row> extends Record<User['locale'], string> {
  getCell(row: Row, format: ExportFormat): string | number | null;
}

interface ExportRequest {
  context: Context;
  session: Session;
  query: z.output<typeof exportQuerySchema>;
  response: Response;
}

function convertToLocalIsoString(time: string, { utcOffsetMin }: ExportFormat): string {
  return new Date(Date.parse(time) + utcOffsetMin * 60_000).toISOString();
}

/** "2027-01-11" */
export function formatLocalDate(time: string | null, format: ExportFormat): string | null {
  return time && convertToLocalIsoString(time, format).slice(0, 10);
}

/** "2027-01-11 20:15", which Excel reads as a date in every locale. */
export function formatLocalTime(time: string | null, format: ExportFormat): string | null {
  return time && convertToLocalIsoString(time, format).slice(0, 16).replace('T', ' ');
}

/** Replies with `rows` as a CSV attachment, in the caller's locale and time zone. */
export async function sendCsvExport<Row>(
  { context, session, query, response }: ExportRequest,
  fileName: string,
  columns: CsvColumn<Row>[],
  rows: Row[],
): Promise<void> {
  const { locale } = await selectUserById(context.pool, session.userId);
  const format = { locale, utcOffsetMin: query.utcOffsetMin };
  const csv = formatCsv([
    columns.map((column) => column[locale]),
    ...rows.map((row) => columns.map((column) => column.getCell(row, format))),
  ]);
  response.attachment(fileName).send(csv);
}
