import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getKeptPercent } from '@/features/history/model/getKeptPercent';
import { PactResultRow } from '@/features/history/ui/PactResultRow';
import { PeriodHero } from '@/features/history/ui/PeriodHero';
import { moodStore } from '@/features/mood/model/moodStore';
import { listMoodEntries } from '@/features/mood/model/summarizeMoods';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Notice } from '@/shared/ui/Notice';
import { Section } from '@/shared/ui/Section';

import type { MonthReport } from '../api/insightsApi';
import { describeChange } from '../model/describeReport';
import { listDailySlots } from '../model/moodTrend';
import { HighlightSection } from './HighlightSection';
import { MoodTrendSection } from './MoodTrendSection';
import { SupporterSection } from './SupporterSection';
import { WeekdaySection } from './WeekdaySection';

type Props = { report: MonthReport; isCurrentMonth: boolean };

function MonthHero({ report, isCurrentMonth }: Props): ReactNode {
  const { totals, currentStreak } = report;
  return (
    <PeriodHero
      figure={t('year.percent', { percent: getKeptPercent(totals) })}
      caption={t(isCurrentMonth ? 'reports.keptSoFar' : 'reports.kept')}
      badge={describeChange(report)}
      statistics={[
        { name: t('reports.daysKept'), value: String(totals.keptDayCount) },
        { name: t('year.bestStreak'), value: t('year.days', { count: totals.bestStreak }) },
        isCurrentMonth
          ? { name: t('reports.currentStreak'), value: t('year.days', { count: currentStreak }) }
          : { name: t('year.checkIns'), value: String(totals.keptCount) },
      ]}
    />
  );
}

export function MonthReportContent({ report, isCurrentMonth }: Props): ReactNode {
  const { month, totals, pacts, weekdays, supporters } = report;
  const moodEntries = listMoodEntries(moodStore.useValue(), `${month}-01`, `${month}-31`);

  if (totals.dueCount === 0 && moodEntries.length === 0) {
    return (
      <EmptyState
        illustration="calendar"
        title={t('reports.empty.title')}
        message={t('reports.empty.message')}
        action={{ title: t('reports.empty.action'), onPress: () => router.dismissTo('/calendar') }}
      />
    );
  }

  return (
    <>
      {totals.dueCount > 0 ? (
        <MonthHero report={report} isCurrentMonth={isCurrentMonth} />
      ) : (
        <Notice icon="paw" text={t('reports.nothingDue')} />
      )}
      <HighlightSection report={report} />
      {pacts.length > 0 && (
        <Section title={t('reports.byPact')}>
          <Card>
            {pacts.map((item) => (
              <PactResultRow key={item.pact.id} result={{ pact: item.pact, ...item.totals }} />
            ))}
          </Card>
        </Section>
      )}
      <WeekdaySection weekdays={weekdays} />
      {moodEntries.length > 0 ? (
        <MoodTrendSection entries={moodEntries} slots={listDailySlots(month, moodEntries)} />
      ) : (
        <Section title={t('reports.mood.title')}>
          <Notice icon="happy-outline" text={t('year.noMoods')} />
        </Section>
      )}
      <SupporterSection supporters={supporters} />
    </>
  );
}
