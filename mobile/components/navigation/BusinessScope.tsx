import {
  useFocusEffect,
  useNavigation,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { recordAt, type AddressedRecord } from '@/hooks/record-business';
import { chooseBusiness, ScreenBusinessContext, useBusiness, useRoleIn } from '@/hooks/use-session';
import { useParams, type LayoutProps } from '@/lib/navigation';
import { AwaitedRecordContext } from './withPermission';

/** Any address may carry `?business=`. */
const useAnyParams = (): Partial<Record<string, string>> => useParams<'/'>();

interface WithinProps extends LayoutProps {
  businessId: string | null | undefined;
  onOpened?: () => void;
}

/** While the screen is in front its business is the open one, so that the menu and onward links agree. */
function Within({ businessId, onOpened, children }: WithinProps): ReactElement {
  const isMember = !!useRoleIn(businessId ?? undefined);
  useFocusEffect(
    useCallback(() => {
      if (businessId && isMember) void chooseBusiness(businessId).then(onOpened);
    }, [businessId, isMember, onOpened]),
  );
  return <ScreenBusinessContext value={businessId}>{children}</ScreenBusinessContext>;
}

function OfRecord({ id, useBusinessId, children }: AddressedRecord & LayoutProps): ReactElement {
  const record = useBusinessId(id);
  // Kept, so that a form outlives its record with what was typed.
  const [businessId, setBusinessId] = useState(record.data);
  if (!businessId && record.data) setBusinessId(record.data);
  return (
    <AwaitedRecordContext value={businessId ? null : record}>
      <Within businessId={businessId ?? null}>{children}</Within>
    </AwaitedRecordContext>
  );
}

/**
 * Holds a screen to one business for as long as it lives: its record's, else the one that its link
 * names, else the one that was open when it appeared.
 */
export function ScreenScope({ path, children }: LayoutProps & { path: string }): ReactElement {
  const params = useAnyParams();
  const [openAtFirst] = useState(useBusiness().business?.id);
  const record = recordAt(path, params);
  return record ? (
    <OfRecord key={record.id} {...record}>
      {children}
    </OfRecord>
  ) : (
    <Within key={params.business} businessId={params.business ?? openAtFirst}>
      {children}
    </Within>
  );
}

/** A section follows the open business, and starts afresh with each: no sheet carries over. */
export function SectionScope({ children }: LayoutProps): ReactElement {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const dropFromAddress = useCallback(
    () => navigation.setParams({ business: undefined }),
    [navigation],
  );
  const named = useAnyParams().business;
  const open = useBusiness().business?.id;
  return (
    <Within key={named ?? open} businessId={named} onOpened={dropFromAddress}>
      {children}
    </Within>
  );
}
