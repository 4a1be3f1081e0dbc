import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { reportsQuery } from './model/safetyQueries';
import { ReportCard } from './ui/ReportCard';
import { SafetyListScreen } from './ui/SafetyListScreen';

export function ReportHistoryScreen(): ReactNode {
  return (
    <SafetyListScreen
      list="reportList"
      query={useQuery(reportsQuery)}
      skeletonRowHeight={112}
      getItemKey={(report) => report.id}
      renderItem={(report) => <ReportCard report={report} />}
    />
  );
}
