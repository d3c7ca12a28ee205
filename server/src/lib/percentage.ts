/** The whole percentage shown everywhere. Multiplying first keeps exact halves exact: 1/8 is 13. */
export function calculatePercentage(part: number, total: number): number {
  return total === 0 ? 0 : Math.round((100 * part) / total);
}

/** SQL for the mean percentage of the rows aliased `attempt`, rounded once; NULL for no rows. */
export const AVERAGE_PERCENTAGE_SQL = 'round(avg(100.0 * attempt.score / attempt.max_score))';
