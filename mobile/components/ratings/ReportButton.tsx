import { RATING_TEXT_LIMIT, ReportRatingRequest, type RatingPart } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRequestForm, YardForm, YardSubmit, YardTextField } from '@/components/form';
import { toast, YardIconButton, YardSheet } from '@/components/ui';
import { useReportRating } from '@/hooks/ratings';

interface Props {
  ratingId: string;
  part: RatingPart;
}

function ReportForm({ ratingId, part, onSent }: Props & { onSent: () => void }): ReactElement {
  const report = useReportRating(ratingId);
  const form = useRequestForm({
    model: ReportRatingRequest,
    values: { part, reason: '' },
    async onSubmit(request) {
      await report.run(request);
      toast('Reported. Thank you.');
      onSent();
    },
  });
  return (
    <YardForm form={form}>
      <YardTextField
        multiline
        name="reason"
        label="Reason"
        placeholder="Abuse, private details, advertising"
        hint="Only whoever runs this server sees your report, and decides."
        limit={RATING_TEXT_LIMIT}
      />
      <YardSubmit label="Send report" />
    </YardForm>
  );
}

export function ReportButton(props: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const title = `Report this ${props.part}`;
  return (
    <View className="-my-3 -mr-3">
      <YardIconButton plain icon="flag-outline" label={title} onPress={() => setOpen(true)} />
      <YardSheet open={open} title={title} onClose={close}>
        <ReportForm {...props} onSent={close} />
      </YardSheet>
    </View>
  );
}
