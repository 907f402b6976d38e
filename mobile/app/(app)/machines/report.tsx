import { addDays, addMonths, FLEET_SORTS, fold, wasInFleet } from '@rigyard/core';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { MONTH_END } from '@/components/books/withBooks';
import { FilterRow } from '@/components/filters/Filter';
import { OrderFilter } from '@/components/filters/OrderFilter';
import { FileButton } from '@/components/fleet-files/FileButtons';
import {
  inOrder,
  kindLines,
  machineLines,
  reportTable,
} from '@/components/fleet-report/report-lines';
import { ReportOverview } from '@/components/fleet-report/ReportOverview';
import { PeriodFilter } from '@/components/ledger/Filters';
import { withPermission } from '@/components/navigation/withPermission';
import {
  optionsOf,
  YardEmpty,
  YardQuery,
  YardScreen,
  YardScroll,
  YardSegments,
  YardTable,
  type EmptyProps,
} from '@/components/ui';
import { useFleetReport, useFleetReportCsv } from '@/hooks/fleet-report';
import { useBusiness, useToday } from '@/hooks/use-session';
import { useSorting } from '@/hooks/use-sorting';
import { router, useParams } from '@/lib/navigation';
import { periodIn } from '@/lib/periods';

const VIEWS = optionsOf({ overview: 'Overview', machines: 'By machine', types: 'By type' });

const NO_MACHINES: EmptyProps = {
  icon: 'bar-chart-outline',
  title: 'Nothing to report',
  message: 'No machine was in the fleet on these dates. Choose others.',
};

const WHOLE_LIST = { hasMore: false, isLoadingMore: false, loadMore: (): void => undefined };

function FleetReportScreen(): ReactElement {
  const params = useParams<'/machines/report'>();
  const { business, can } = useBusiness();
  const { id = '', name, currency = '' } = business ?? {};
  const seesMachines = can('machines.view');
  const today = useToday();
  const { to = today, from = addDays(addMonths(to, -12), 1) } = periodIn(params);
  const period = periodIn({ from, to });
  const report = useFleetReport(id, period);
  const csv = useFleetReportCsv(period);
  const sorting = useSorting(FLEET_SORTS, params);
  const view = VIEWS.find(({ value }) => value === params.view)?.value ?? 'overview';
  const table = useMemo(
    () => reportTable(view === 'types' ? 'Type' : 'Machine', currency, sorting.sort),
    [view, currency, sorting.sort],
  );
  const { kind } = params;
  const rows = (report.data ?? [])
    .filter(wasInFleet)
    .filter((row) => !kind || fold(row.kind) === fold(kind));

  const header = (
    <View className="gap-4">
      <YardSegments
        label="View"
        options={VIEWS}
        value={view}
        onChange={(next) => router.setParams({ view: next })}
      />
      <FilterRow>
        <PeriodFilter bounded value={period} onChange={(next) => router.setParams({ ...next })} />
        {view !== 'overview' && <OrderFilter sorting={sorting} />}
      </FilterRow>
    </View>
  );
  return (
    <YardScreen
      title="Fleet report"
      eyebrow={kind ?? name}
      back={seesMachines ? '/machines' : MONTH_END}
      scroll={false}
      actions={!kind && <FileButton small task={csv} icon="download-outline" label="Export CSV" />}
    >
      {view === 'overview' ? (
        <YardScroll onRefresh={report.refresh} refreshing={report.isRefreshing}>
          {header}
          <YardQuery query={report}>
            {() =>
              rows.length > 0 ? (
                <ReportOverview rows={rows} currency={currency} />
              ) : (
                <YardEmpty {...NO_MACHINES} />
              )
            }
          </YardQuery>
        </YardScroll>
      ) : (
        <YardTable
          table={table}
          list={{
            ...report,
            ...WHOLE_LIST,
            items: inOrder(
              view === 'types' ? kindLines(rows, period) : machineLines(rows, seesMachines),
              sorting,
            ),
          }}
          sorting={sorting}
          header={header}
          empty={NO_MACHINES}
        />
      )}
    </YardScreen>
  );
}

export default withPermission('money.view', FleetReportScreen);
