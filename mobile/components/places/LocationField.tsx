import {
  searchAmong,
  formatPin,
  isSamePlace,
  MACHINE_FIELD_LABELS,
  readPin,
  townKey,
  type MachineHints,
  type Pin,
  type Town,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useField } from '@/components/form';
import {
  YardCard,
  YardIconButton,
  YardInput,
  YardNotice,
  YardReveal,
  YardRow,
} from '@/components/ui';
import { useTowns } from '@/hooks/places';

const MOST_USED_SHOWN = 3;

type Location = MachineHints['locations'][number];

/** The form's `locationText` and `pin`. A pin is set only by a choice or by coordinates, never guessed. */
export function LocationField({ suggestions = [] }: { suggestions?: Location[] }): ReactElement {
  const field = useField('locationText');
  const pinField = useField('pin');
  const [isChoosing, setIsChoosing] = useState(false);
  const text: string = field.value ?? '';
  const pin: Pin | null = pinField.value ?? null;
  // The pin and its words as they were before any typing.
  const [pinned, setPinned] = useState<Location>({ locationText: text, pin });
  const towns = useTowns(isChoosing && !readPin(text) ? text : '');

  function set(location: Location): void {
    field.onChange(location.locationText);
    pinField.onChange(location.pin);
  }

  function choose(location: Location): void {
    set(location);
    setPinned(location);
    setIsChoosing(false);
  }

  function type(locationText: string): void {
    const kept = isSamePlace(pinned.locationText, locationText) ? pinned.pin : null;
    set({ locationText, pin: readPin(locationText) ?? kept });
    setIsChoosing(true);
  }

  const used = searchAmong(suggestions, { q: text }, ({ locationText }) => [locationText])
    .filter(({ locationText }) => isChoosing && locationText !== text)
    .slice(0, MOST_USED_SHOWN);

  return (
    <View className="gap-2">
      <YardInput
        ref={field.ref}
        label={MACHINE_FIELD_LABELS.locationText}
        hint={pin ? undefined : 'For a map, pick a suggested town or paste coordinates.'}
        error={field.error ?? pinField.error}
        value={text}
        autoCorrect={false}
        onChangeText={type}
        onFocus={() => setIsChoosing(true)}
      />
      {used.length + towns.length > 0 && (
        <YardReveal>
          <YardCard className="gap-1 p-3">
            {used.map((location) => (
              <YardRow
                plain
                key={JSON.stringify(location)}
                icon="time-outline"
                title={location.locationText}
                onPress={() => choose(location)}
              />
            ))}
            {towns.map((town) => (
              <YardRow
                plain
                key={JSON.stringify(town)}
                icon="location-outline"
                title={town.label}
                subtitle={town.near && `Near ${town.near}`}
                onPress={() => choose({ locationText: withTown(text, town), pin: town.pin })}
              />
            ))}
          </YardCard>
        </YardReveal>
      )}
      {!pin && pinned.pin && text !== '' && (
        <YardNotice
          message={`The pin was for “${pinned.locationText}”, so it has been taken off.`}
          action={{
            label: 'Keep the pin',
            onPress: () => choose({ ...pinned, locationText: text }),
          }}
        />
      )}
      {pin && (
        <YardRow
          plain
          icon="pin-outline"
          title="Pinned on the map"
          subtitle={formatPin(pin)}
          right={
            <YardIconButton
              icon="close"
              label="Remove pin"
              onPress={() => choose({ locationText: text, pin: null })}
            />
          }
        />
      )}
    </View>
  );
}

/** "North yard, lee" becomes "North yard, Leeds, United Kingdom". */
function withTown(typed: string, { name, label }: Town): string {
  const parts = typed.split(',');
  const at = parts.findIndex((part) => townKey(name).startsWith(townKey(part)));
  return [...parts.slice(0, Math.max(at, 0)).map((part) => part.trim()), label].join(', ');
}
