import type { ReactElement } from 'react';
import { dismissReport, useReports, useUnanswered } from '@/hooks/use-outcomes';
import { YardNotice } from './YardNotice';
import { YardInset } from './YardScroll';

/** What became of a write whose reply was lost, or whose form has gone. */
export function OutcomeBanner(): ReactElement | null {
  const unanswered = useUnanswered();
  const reports = useReports();
  if (unanswered.length + reports.length === 0) return null;
  return (
    <YardInset className="gap-2 pt-3">
      {unanswered.map(({ key, what }) => (
        <YardNotice
          key={key}
          tone="amber"
          message={`${what} got no answer. Rigyard is finding out whether it went through.`}
        />
      ))}
      {reports.map((report) => (
        <YardNotice
          key={report.id}
          tone={report.saved ? 'green' : 'red'}
          message={report.message}
          action={{ label: 'Dismiss', onPress: () => dismissReport(report) }}
        />
      ))}
    </YardInset>
  );
}
