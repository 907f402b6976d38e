import { countOf, LIMITS, megabytes, type RowNote } from '@rigyard/core';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { WriteButton } from '@/components/actions/WriteButton';
import {
  YardBar,
  YardButton,
  YardCard,
  YardError,
  YardNotice,
  YardRow,
  YardScreen,
  YardText,
} from '@/components/ui';
import type { SheetImport } from '@/hooks/use-import';
import { toFailure } from '@/lib/server/failure';
import { RowNotes } from './PreviewPart';

const LIMIT = `Up to ${countOf(LIMITS.importRows, 'row')} or ${megabytes(LIMITS.importBytes)}.`;

interface Props extends Pick<ComponentProps<typeof YardScreen>, 'eyebrow' | 'back'> {
  sheet: SheetImport<{ problems: RowNote[]; counts: { problems: number } }>;
  /** What one row is, such as "machine". */
  noun: string;
  /** What happens to the rows that are already here. */
  aboutKnown: string;
  /** Left out while there is nothing to save. */
  saveLabel: string | undefined;
  /** Offered while there is nothing to save. */
  template?: ReactNode;
  /** The preview. */
  children: ReactNode;
}

function Progress({ sent, work }: { sent: number; work: string }): ReactElement {
  const percent = Math.round(sent * 100);
  return (
    <View role="progressbar" aria-label="Import" aria-valuenow={percent} className="gap-2">
      <YardText variant="caption">{sent < 1 ? `Sending the file, ${percent}%` : work}</YardText>
      <YardBar share={sent} />
    </View>
  );
}

const Introduction = ({ noun, aboutKnown }: Pick<Props, 'noun' | 'aboutKnown'>): ReactElement => (
  <YardCard>
    <YardRow
      plain
      icon="grid-outline"
      title="Use the sheet you have"
      subtitle={`An .xlsx or CSV file, one ${noun} a row. ${LIMIT}`}
    />
    <YardRow
      plain
      icon="text-outline"
      title="Any order of columns"
      subtitle="They are found by their headings, and you can change how each is read."
    />
    <YardRow plain icon="eye-outline" title="See it before it is saved" subtitle={aboutKnown} />
  </YardCard>
);

/** From choosing a spreadsheet to saving what its preview shows. */
export function ImportScreen({
  sheet,
  noun,
  aboutKnown,
  saveLabel,
  template,
  children,
  ...screen
}: Props): ReactElement {
  const { file, result, sent, error, pick, choose, save } = sheet;
  const isBusy = sent !== undefined;
  const problems = result?.counts.problems ?? 0;
  const canSave = !!saveLabel && problems === 0;
  const isUnread = !result && !!error && toFailure(error).code === 'invalid';
  const footer = (
    <View className="gap-3">
      <YardError error={error} />
      {isBusy && <Progress sent={sent} work={save.isPending ? 'Saving…' : 'Reading the file…'} />}
      {canSave ? (
        <WriteButton label={saveLabel} write={save} input={file} disabled={isBusy} />
      ) : (
        <YardButton label="Choose a file" busy={isBusy} onPress={pick} />
      )}
    </View>
  );
  return (
    <YardScreen {...screen} narrow title="Import" subtitle={file?.name} footer={footer}>
      {problems > 0 && (
        <YardNotice
          tone="red"
          title={countOf(problems, 'problem')}
          message="Nothing is imported until every row is right. Fix them in the file and choose it again, or leave their column out."
        />
      )}
      <RowNotes title="Problems" count={problems} notes={result?.problems ?? []} />
      {result ? children : <Introduction noun={noun} aboutKnown={aboutKnown} />}
      {isUnread && (
        <YardButton
          variant="outline"
          label="Choose the columns myself"
          onPress={() => choose(0, 'name')}
        />
      )}
      {canSave ? (
        <YardButton
          variant="outline"
          label="Choose another file"
          disabled={isBusy}
          onPress={pick}
        />
      ) : (
        template
      )}
    </YardScreen>
  );
}
