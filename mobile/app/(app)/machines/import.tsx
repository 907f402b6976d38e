import { countOf } from '@rigyard/core';
import type { ReactElement } from 'react';
import { FileButton } from '@/components/fleet-files/FileButtons';
import { ImportPreview } from '@/components/fleet-files/ImportPreview';
import { ImportScreen } from '@/components/imports/ImportScreen';
import { withPermission } from '@/components/navigation/withPermission';
import { YardButton, YardCard, YardFigure, YardScreen } from '@/components/ui';
import { useFleetImport } from '@/hooks/fleet-files';
import { useBusinessCsv } from '@/hooks/use-file-task';
import { openSection } from '@/lib/navigation';

const SCREEN = { eyebrow: 'Machines', back: '/machines' } as const;

function saveLabelOf(added: number, changed: number): string | undefined {
  if (added === 0) return changed > 0 ? `Change ${countOf(changed, 'machine')}` : undefined;
  return changed > 0
    ? `Import ${added} and change ${changed}`
    : `Import ${countOf(added, 'machine')}`;
}

function FleetImportScreen(): ReactElement {
  const sheet = useFleetImport();
  const template = useBusinessCsv('machines-template.csv');
  const { file, result, options } = sheet;
  const added = result?.counts.machines ?? 0;
  const changed = (options.update && result?.counts.differences) || 0;

  if (result?.saved) {
    return (
      <YardScreen
        {...SCREEN}
        narrow
        title="Import"
        footer={<YardButton label="See the fleet" onPress={() => openSection('/machines')} />}
      >
        <YardCard>
          <YardFigure
            label="Imported"
            value={countOf(added, 'machine')}
            caption={`From ${file?.name}`}
          />
          {changed > 0 && <YardFigure label="Changed" value={countOf(changed, 'machine')} />}
        </YardCard>
      </YardScreen>
    );
  }
  return (
    <ImportScreen
      {...SCREEN}
      sheet={sheet}
      noun="machine"
      aboutKnown="Machines already in the fleet are not doubled. You see what differs, and can apply it."
      saveLabel={saveLabelOf(added, changed)}
      template={<FileButton task={template} icon="download-outline" label="Download a template" />}
    >
      <ImportPreview sheet={sheet} />
    </ImportScreen>
  );
}

export default withPermission('machines.manage', FleetImportScreen);
