import { countOf, LIMITS, megabytes } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WriteButton } from '@/components/actions/WriteButton';
import { FileButton } from '@/components/fleet-files/FileButtons';
import { ImportPreview } from '@/components/fleet-files/ImportPreview';
import { withPermission } from '@/components/navigation/withPermission';
import {
  YardBar,
  YardButton,
  YardCard,
  YardError,
  YardFigure,
  YardRow,
  YardScreen,
  YardText,
} from '@/components/ui';
import { useFleetCsv, useFleetImport } from '@/hooks/fleet-files';
import { openSection } from '@/lib/navigation';

const LIMIT = `Up to ${countOf(LIMITS.importRows, 'row')} or ${megabytes(LIMITS.importBytes)}.`;

function Progress({ sent, work }: { sent: number; work: string }): ReactElement {
  const percent = Math.round(sent * 100);
  return (
    <View role="progressbar" aria-label="Import" aria-valuenow={percent} className="gap-2">
      <YardText variant="caption">{sent < 1 ? `Sending the file, ${percent}%` : work}</YardText>
      <YardBar share={sent} />
    </View>
  );
}

function ImportScreen(): ReactElement {
  const { file, result, sent, error, pick, save } = useFleetImport();
  const template = useFleetCsv('machines-template.csv');
  const screen = { title: 'Import', eyebrow: 'Machines', back: '/machines', narrow: true } as const;
  const machines = countOf(result?.counts.machines ?? 0, 'machine');

  if (result?.saved) {
    return (
      <YardScreen
        {...screen}
        footer={<YardButton label="See the fleet" onPress={() => openSection('/machines')} />}
      >
        <YardCard>
          <YardFigure label="Imported" value={machines} caption={`From ${file?.name}`} />
        </YardCard>
      </YardScreen>
    );
  }

  const isBusy = sent !== undefined;
  const canSave = !!result && result.counts.machines > 0 && result.counts.problems === 0;
  const footer = (
    <View className="gap-3">
      <YardError error={error} />
      {isBusy && (
        <Progress sent={sent} work={result ? `Saving ${machines}…` : 'Reading the file…'} />
      )}
      {canSave ? (
        <WriteButton label={`Import ${machines}`} write={save} input={file} />
      ) : (
        <YardButton label="Choose a file" busy={isBusy} onPress={pick} />
      )}
    </View>
  );
  return (
    <YardScreen {...screen} subtitle={file?.name} footer={footer}>
      {result ? (
        <ImportPreview result={result} />
      ) : (
        <YardCard>
          <YardRow
            plain
            icon="grid-outline"
            title="Use the sheet you have"
            subtitle={`An .xlsx or CSV file, one machine a row. ${LIMIT}`}
          />
          <YardRow
            plain
            icon="text-outline"
            title="Any order of columns"
            subtitle="They are found by their headings. Only a name is needed."
          />
          <YardRow
            plain
            icon="eye-outline"
            title="See it before it is saved"
            subtitle="Machines that are already in the fleet are left out."
          />
        </YardCard>
      )}
      {canSave && (
        <YardButton
          variant="outline"
          label="Choose another file"
          disabled={isBusy}
          onPress={pick}
        />
      )}
      {!canSave && (
        <FileButton task={template} icon="download-outline" label="Download a template" />
      )}
    </YardScreen>
  );
}

export default withPermission('machines.manage', ImportScreen);
