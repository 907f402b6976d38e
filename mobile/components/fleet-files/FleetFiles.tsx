import { useState, type ReactElement } from 'react';
import { YardButton, YardIconButton, YardSheet } from '@/components/ui';
import { useLabels } from '@/hooks/fleet-files';
import { useBusinessCsv } from '@/hooks/use-file-task';
import { router } from '@/lib/navigation';
import { FileButton } from './FileButtons';

/** The list's button for what goes in and out as a file. */
export function FleetFiles(): ReactElement {
  const [open, setOpen] = useState(false);
  const csv = useBusinessCsv('machines.csv');
  const labels = useLabels();

  function openImport(): void {
    setOpen(false);
    router.push('/machines/import');
  }

  return (
    <>
      <YardIconButton
        icon="folder-open-outline"
        label="Import and export"
        onPress={() => setOpen(true)}
      />
      <YardSheet open={open} title="Import and export" onClose={() => setOpen(false)}>
        <YardButton icon="cloud-upload-outline" label="Import machines" onPress={openImport} />
        <FileButton task={csv} icon="download-outline" label="Export CSV" />
        <FileButton task={labels} icon="qr-code-outline" label="Print QR labels" />
      </YardSheet>
    </>
  );
}
