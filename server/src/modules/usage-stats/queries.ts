import { executeSql, type Database } from '../../db/query.js';
import type { LocalDate } from '../../domain/dates.js';
import type { ScreenViews } from './schemas.js';

/** Rows are written in screen order, so that concurrent requests cannot deadlock. */
export async function addScreenViews(
  database: Database,
  date: LocalDate,
  screenViews: ScreenViews[],
): Promise<void> {
  await executeSql(
    database,
    `INSERT INTO screen_views (date, screen, view_count)
     SELECT $1, screen, sum(count) FROM json_to_recordset($2) AS views (screen text, count int)
     GROUP BY screen ORDER BY screen
     ON CONFLICT (date, screen) DO UPDATE
     SET view_count = screen_views.view_count + excluded.view_count`,
    [date, JSON.stringify(screenViews)],
  );
}
