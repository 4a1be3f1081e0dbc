import type { ReactNode } from 'react';

import type { YearSummary } from '@/features/history/api/historyApi';
import { getMonth, getMonthStart } from '@/features/history/model/calendarDates';
import { openCalendar } from '@/features/history/model/openCalendar';
import { MonthBars } from '@/features/history/ui/MonthBars';
import { YearHeatMap } from '@/features/history/ui/YearHeatMap';
import { YearBreakdown } from '@/features/insights/ui/YearBreakdown';
import { moodStore } from '@/features/mood/model/moodStore';
import { listMoodEntries, summarizeMoods } from '@/features/mood/model/summarizeMoods';
import { MoodSummaryCard } from '@/features/mood/ui/MoodSummaryCard';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Notice } from '@/shared/ui/Notice';
import { Section } from '@/shared/ui/Section';

import { YearHero } from './YearHero';

type Props = { summary: YearSummary; today: string };

export function YearContent({ summary, today }: Props): ReactNode {
  const { year, days, months, totals } = summary;
  const currentMonth = getMonth(today);
  const moodEntries = listMoodEntries(moodStore.useValue(), `${year}-01-01`, `${year}-12-31`);
  const moods = summarizeMoods(moodEntries);

  if (days.length === 0 && !moods) {
    return (
      <EmptyState
        illustration="calendar"
        title={t('year.empty.title')}
        message={t('year.empty.message')}
        action={{ title: t('year.empty.action'), onPress: () => openCalendar(today) }}
      />
    );
  }

  return (
    <>
      <YearHero totals={totals} />
      <Section title={t('year.heatMap')}>
        <YearHeatMap
          summary={summary}
          currentMonth={currentMonth}
          onPressMonth={(month) => openCalendar(getMonthStart(month))}
        />
      </Section>
      {totals.keptDayCount > 0 && (
        <Section title={t('year.bars')}>
          <Card>
            <MonthBars months={months} />
          </Card>
        </Section>
      )}
      <Section title={t('year.moods')}>
        {moods ? (
          <MoodSummaryCard summary={moods} />
        ) : (
          <Notice icon="happy-outline" text={t('year.noMoods')} />
        )}
      </Section>
      <YearBreakdown summary={summary} moodEntries={moodEntries} />
    </>
  );
}
