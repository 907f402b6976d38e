import { useState, type ReactElement } from 'react';
import { YardButton, YardChoiceSheet } from '@/components/ui';
import { useAssignees } from './use-assignees';

interface Props {
  value: string | undefined;
  onChange: (userId: string | undefined) => void;
}

export function AssigneeFilter({ value = '', onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const options = [{ value: '', label: 'Anyone' }, ...useAssignees()];
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <YardButton
        small
        variant="outline"
        icon="person-outline"
        className="max-w-full self-start"
        label={chosen ? `Assignee: ${chosen.label}` : 'Assignee'}
        onPress={() => setOpen(true)}
      />
      <YardChoiceSheet
        open={open}
        title="Assignee"
        options={options}
        value={value}
        onChoose={(userId) => onChange(userId || undefined)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
