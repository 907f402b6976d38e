import { ROLE_LABELS, rolesManagedBy, type Role } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useField } from '@/components/form';
import { FieldNote, YardIcon, YardPressable, YardText } from '@/components/ui';
import { useBusiness } from '@/hooks/use-session';

const DUTIES: Record<Role, string> = {
  owner: 'Everything, including making and removing owners.',
  manager: 'Machines, rentals, work orders, money and the team.',
  bookkeeper: 'Reads and exports money, customers and hires. Changes nothing.',
  mechanic: 'Does the work orders assigned to them. Sees no invoices.',
  operator: 'Sees machines and their own work orders. Changes nothing.',
};

/** The form's `role` field. Each choice says what it allows. */
export function RoleField(): ReactElement {
  const { value, onChange, error } = useField('role');
  const { role: own } = useBusiness();
  return (
    <View role="radiogroup" aria-label="Role" className="gap-2">
      {rolesManagedBy(own).map((role) => {
        const isChosen = role === value;
        return (
          <YardPressable
            key={role}
            role="radio"
            label={ROLE_LABELS[role]}
            accessibilityHint={DUTIES[role]}
            aria-checked={isChosen}
            onPress={() => onChange(role)}
            className={`flex-row items-center gap-3 rounded-control border px-4 py-2.5 ${isChosen ? 'border-ink' : 'border-line'}`}
          >
            <View className="flex-1">
              <YardText variant="strong">{ROLE_LABELS[role]}</YardText>
              <YardText variant="caption">{DUTIES[role]}</YardText>
            </View>
            <YardIcon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              color={isChosen ? 'ink' : 'faint'}
            />
          </YardPressable>
        );
      })}
      <FieldNote error={error} />
    </View>
  );
}
