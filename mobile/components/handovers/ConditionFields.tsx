import { HANDOVER_LIMITS, handoverFacts, type HandoverDirection } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { useField, YardTextField, YardToggleField } from '@/components/form';
import { AddPhotos } from '@/components/photos/AddPhotos';
import { YardFilterChips, YardIconButton, YardMachinePhoto, YardText } from '@/components/ui';
import { useHandovers, usePhotoRoom } from '@/hooks/handovers';
import { HandoverPhotos, PHOTO_TILE } from './HandoverPhotos';
import { SignatureField } from './SignatureField';

const FUEL_LEVELS = ['Empty', '¼', '½', '¾', 'Full'].map((label, quarters) => ({
  label,
  value: quarters * 25,
}));

export interface ConditionProps {
  /** What the paths of its fields start with, such as `rentals.0.`. */
  at: string;
  direction: HandoverDirection;
  /** A hire that is being booked has none yet. */
  rentalId?: string;
}

function FuelField({ name, before }: { name: string; before?: number | null }): ReactElement {
  const { value, onChange } = useField(name);
  return (
    <>
      <YardText variant="label">
        {typeof before === 'number' ? `Fuel (went out at ${before}%)` : 'Fuel'}
      </YardText>
      <YardFilterChips
        wraps
        label="Fuel"
        options={FUEL_LEVELS}
        value={value}
        onChange={(level) => onChange(level === value ? null : level)}
      />
    </>
  );
}

export function NewPhotosField({ at, direction, rentalId }: ConditionProps): ReactElement {
  const name = `${at}photos`;
  const { getValues } = useFormContext();
  const { value, onChange } = useController({ name }).field;
  const uris: string[] = value ?? [];
  const room = usePhotoRoom(rentalId, direction) - uris.length;
  const hasEarlier = usePhotoRoom(rentalId, 'out') < HANDOVER_LIMITS.photos && direction === 'back';
  return (
    <>
      {(hasEarlier || uris.length > 0) && (
        <View className="flex-row gap-3">
          {hasEarlier && rentalId !== undefined && (
            <View className="flex-1 gap-2">
              <YardText variant="label">At check-out</YardText>
              <HandoverPhotos rentalId={rentalId} direction="out" />
            </View>
          )}
          <View className="flex-1 gap-2">
            {hasEarlier && <YardText variant="label">Now</YardText>}
            <View className="flex-row flex-wrap gap-2">
              {uris.map((uri, index) => (
                <View key={uri} className="flex-row items-center">
                  <YardMachinePhoto uri={uri} category="other" className={PHOTO_TILE} />
                  <YardIconButton
                    plain
                    icon="trash-outline"
                    label={`Remove photo ${index + 1}`}
                    onPress={() => onChange(uris.filter((other) => other !== uri))}
                  />
                </View>
              ))}
            </View>
          </View>
        </View>
      )}
      <AddPhotos room={room} onAdd={(added) => onChange([...(getValues(name) ?? []), ...added])} />
    </>
  );
}

/** The form must be saved through `sendHandovers`, which takes the photos. */
export function ConditionFields(props: ConditionProps): ReactElement {
  const { at, direction, rentalId } = props;
  const wentOut = useHandovers(rentalId).data?.out;
  const notes = wentOut?.entries.flatMap(({ note }) => note || []).join(' · ');
  return (
    <>
      <FuelField name={`${at}fuelPct`} before={wentOut && handoverFacts(wentOut)?.fuelPct} />
      <NewPhotosField {...props} />
      <YardTextField
        multiline
        name={`${at}condition`}
        label="Condition"
        hint={`The customer sees it.${notes ? ` Noted at check-out: ${notes}` : ''}`}
      />
      <YardTextField name={`${at}signedBy`} label="Signed by" kind="name" />
      <SignatureField at={at} />
      {direction === 'back' && (
        <YardToggleField
          name={`${at}needsWork`}
          label="It needs work"
          hint="Starts a work order next."
        />
      )}
    </>
  );
}
