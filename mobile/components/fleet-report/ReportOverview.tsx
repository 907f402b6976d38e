import {
  FLEET_MEASURE_LABELS,
  fleetFiguresOf,
  type FleetMeasure,
  type FleetReportRow,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  optionsOf,
  YardBarChart,
  YardCard,
  YardColumns,
  YardFilterChips,
  YardGrid,
  YardSection,
  YardText,
} from '@/components/ui';
import { describeMeasure, inOrder, kindLines, machineLines, type ReportLine } from './report-lines';

const MEASURES = optionsOf(FLEET_MEASURE_LABELS);
const MOST_KINDS = 15;
const EACH_END = 5;

interface Props {
  rows: FleetReportRow[];
  currency: string;
}

export function ReportOverview({ rows, currency }: Props): ReactElement {
  const [measure, setMeasure] = useState<FleetMeasure>('hireBilled');
  const whole = fleetFiguresOf(rows);
  const ranked = (lines: ReportLine[]): ReportLine[] =>
    inOrder(lines, { sort: measure, direction: 'desc' }).filter((line) => line[measure] !== null);
  const machines = ranked(machineLines(rows));
  const chart = (title: string, lines: ReportLine[], top = lines[0]): ReactElement | false =>
    lines.length > 0 && (
      <YardSection title={title}>
        <YardCard>
          <YardBarChart
            max={top?.[measure] || 1}
            bars={lines.map((line) => ({
              label: line.title,
              value: line[measure] ?? 0,
              text: describeMeasure(line, measure, currency),
            }))}
          />
        </YardCard>
      </YardSection>
    );

  return (
    <>
      <YardCard>
        <YardGrid minWidth={132}>
          {MEASURES.map(({ value, label }) => (
            <View key={value} className="gap-1">
              <YardText variant="label">{label}</YardText>
              <YardText variant="heading" tabular>
                {describeMeasure(whole, value, currency)}
              </YardText>
            </View>
          ))}
        </YardGrid>
        <YardText variant="caption">
          Hire is less credits, without deposits or tax. Earned back is all hire billed so far over
          the purchase price, of the machines that have one.
        </YardText>
      </YardCard>
      <YardFilterChips
        label="What to chart"
        options={MEASURES}
        value={measure}
        onChange={setMeasure}
      />
      <YardColumns
        main={chart('By type', ranked(kindLines(rows)).slice(0, MOST_KINDS))}
        side={
          <>
            {chart('Highest machines', machines.slice(0, EACH_END))}
            {chart('Lowest machines', machines.slice(EACH_END).slice(-EACH_END), machines[0])}
          </>
        }
      />
    </>
  );
}
