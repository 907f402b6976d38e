import type { Dashboard, Today } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardButton, YardError, YardGrid, YardSection, YardTile } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useTodayCounts } from '@/hooks/availability';
import { useContracts } from '@/hooks/contracts';
import { openSection, router } from '@/lib/navigation';
import { WorkTiles } from './Tiles';

interface Tile {
  count: Exclude<keyof Today, 'today'>;
  label: string;
  tone: Tone;
  open: () => void;
}

const ofRentals = (view: Tile['count'], label: string, tone: Tone): Tile => ({
  count: view,
  label,
  tone,
  open: () => openSection(`/rentals/incoming?view=${view}`),
});

const DAILY: Tile[] = [
  ofRentals('goingOut', 'Going out', 'green'),
  ofRentals('dueBack', 'Due back', 'blue'),
  ofRentals('overdue', 'Overdue hires', 'red'),
  {
    count: 'dueToBill',
    label: 'Due to bill',
    tone: 'amber',
    open: () => router.push('/contracts?view=dueToBill'),
  },
];

const LOOSE_ENDS: Tile[] = [
  ofRentals('overBilled', 'Over-billed', 'amber'),
  {
    count: 'depositsHeld',
    label: 'Deposits still held',
    tone: 'amber',
    open: () => router.push('/contracts?view=depositHeld'),
  },
];

interface Props {
  businessId: string;
  figures: Dashboard;
}

/** The tiles of hires appear only while a machine is out or due to go. */
export function TodaySection({ businessId, figures }: Props): ReactElement {
  const { data: today, failure } = useTodayCounts(businessId);
  const { available, rented, maintenance } = figures.machines;
  const hasAny = ({ count }: Tile): boolean => !!today?.[count];
  const isHiring = rented > 0 || DAILY.some(hasAny);
  // Fetched here so that the running contracts can be read on a site with no signal.
  useContracts({ view: 'running' }, isHiring);
  const tiles = [...(isHiring ? DAILY : []), ...LOOSE_ENDS.filter(hasAny)];
  return (
    <>
      {available + rented + maintenance > 0 && (
        <YardGrid>
          <YardButton label="New hire" onPress={() => router.push('/contracts/new')} />
          <YardButton
            variant="outline"
            label="What is free"
            onPress={() => router.push('/machines/availability')}
          />
        </YardGrid>
      )}
      <YardSection title="Today">
        {isHiring && <YardError error={failure} />}
        <WorkTiles {...figures}>
          {/* Drawn before their counts arrive, so that no tile moves under a finger. */}
          {tiles.map((tile) => (
            <YardTile
              key={tile.count}
              label={tile.label}
              value={today?.[tile.count] ?? '–'}
              tone={hasAny(tile) ? tile.tone : undefined}
              onPress={tile.open}
            />
          ))}
        </WorkTiles>
      </YardSection>
    </>
  );
}
