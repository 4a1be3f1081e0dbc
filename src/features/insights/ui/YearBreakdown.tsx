import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsPro } from '@/features/billing/model/useIsPro';
import type { YearSummary } from '@/features/history/api/historyApi';
import { getKeptPercent } from '@/features/history/model/getKeptPercent';
import type { MoodEntry } from '@/features/mood/model/moodStore';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Section } from '@/shared/ui/Section';
import { Skeleton } from '@/shared/ui/Skeleton';

import type { YearReport } from '../api/insightsApi';
import { listMonthlySlots } from '../model/moodTrend';
import { isProRefusal, useYearReport } from '../model/reportQueries';
import { LockedRow } from './LockedRow';
import { MoodTrendSection } from './MoodTrendSection';
import { PactYearCard } from './PactYearCard';
import { SupporterSection } from './SupporterSection';
import { WeekdaySection } from './WeekdaySection';

function ReportSections({ report }: { report: YearReport }): ReactNode {
  if (report.totals.dueCount === 0) return null;
  const activeMonths = report.months.filter(({ totals }) => totals.dueCount > 0);
  return (
    <>
      <Section title={t('reports.byMonth')}>
        <RowGroup>
          {activeMonths.map(({ month, totals }) => (
            <ListRow
              key={month}
              title={t('reports.entryTitle', { month: formatDate(month, 'MMMM') })}
              caption={t('reports.monthCaption', {
                percent: getKeptPercent(totals),
                count: totals.bestStreak,
              })}
              leading={<IconTile icon="stats-chart" tone="info" />}
              onPress={() => router.push(`/report/${month}`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('reports.byPact')} caption={t('reports.checkInsPerMonth')}>
        {report.pacts.map((pactYear) => (
          <PactYearCard key={pactYear.pact.id} pactYear={pactYear} />
        ))}
      </Section>
      <WeekdaySection weekdays={report.weekdays} />
      <SupporterSection supporters={report.supporters} />
    </>
  );
}

type Props = { summary: YearSummary; moodEntries: MoodEntry[] };

/** The sections that Pro adds to the free year so far. */
export function YearBreakdown({ summary, moodEntries }: Props): ReactNode {
  const isPro = useIsPro();
  const query = useYearReport(summary.year);
  if (!isPro || isProRefusal(query.error)) {
    return (
      <RowGroup>
        <LockedRow
          benefit="reports"
          title={t('reports.yearEntry.title')}
          caption={t('reports.yearEntry.caption')}
          leading={<IconTile icon="calendar" tone="info" />}
        />
      </RowGroup>
    );
  }

  const slots = listMonthlySlots(
    summary.months.map(({ month }) => month),
    moodEntries,
  );
  // A single month would be a lone point.
  const hasMoodTrend = slots.filter(({ mood }) => mood !== null).length > 1;
  return (
    <>
      {hasMoodTrend && <MoodTrendSection entries={moodEntries} slots={slots} />}
      {query.data ? (
        <ReportSections report={query.data} />
      ) : (
        <Section title={t('reports.byMonth')}>
          <QueryFallback query={query} size="section" skeleton={<Skeleton height={240} />} />
        </Section>
      )}
    </>
  );
}
