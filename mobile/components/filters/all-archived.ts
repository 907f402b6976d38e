import type { EmptyProps } from '@/components/ui';

/** For a list that is empty only because its records are archived. */
export const allArchived = (records: string, show: () => void): EmptyProps => ({
  icon: 'archive-outline',
  title: `All your ${records} are archived`,
  message: 'They keep their history, and can be restored.',
  action: { label: `Show archived ${records}`, variant: 'outline', onPress: show },
});
