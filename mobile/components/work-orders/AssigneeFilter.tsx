import type { ReactElement } from 'react';
import { ChoiceFilter } from '@/components/filters/Filter';
import { useAssignees } from './use-assignees';

interface Props {
  value: string | undefined;
  onChange: (userId: string | undefined) => void;
}

export function AssigneeFilter(choice: Props): ReactElement {
  return <ChoiceFilter title="Assignee" allLabel="Anyone" options={useAssignees()} {...choice} />;
}
