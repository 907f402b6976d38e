import type { MachineCategory } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { usePhotoSource } from '@/hooks/use-photo-source';
import { Picture } from '@/lib/device/picture';
import { Path, Svg } from '@/lib/device/svg';
import { absoluteUrl } from '@/lib/server/server-url';

const wheel = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const TRACK = 'M12 44h24a5 5 0 0 1 0 10H12a5 5 0 0 1 0-10z';

/** Outlines on a 64 by 64 grid. */
const DRAWINGS: Record<MachineCategory, string> = {
  excavator: `${TRACK}M9 40V30h9V20h11l6 12v8zM22 24h5l3 7h-8zM33 27L44 10l14 20M36 33l8-13 11 12M55 32l3-2c5 8 0 15-11 12z`,
  loader: `${wheel(15, 46, 7)}${wheel(37, 46, 7)}M5 40V30h11V17h14l5 13h5v6M22 44h8M21 22h6l3 8h-9zM40 32l10 9M52 33c-4 7-3 14 0 18h9z`,
  crane:
    'M18 55V9h7v46M11 55h21M6 17h52L25 9M18 9L6 17v7h7v-7M18 25l7 8-7 7 7 8M50 17v15M44 38l6-6 6 6v8H44z',
  truck: `${wheel(17, 46, 5)}${wheel(48, 46, 5)}M12 46H6v-7h33V22h11l8 11v13h-5M22 46h21M8 34L4 18h30v16zM44 27h4l4 6h-8z`,
  generator:
    'M8 20h48v28H8zM14 48v5M50 48v5M46 20v-8h5M15 28h11M15 34h11M15 40h11M44 26l-6 9h8l-6 8',
  compressor: `M17 28h30a9 9 0 0 1 0 18H17a9 9 0 0 1 0-18z${wheel(19, 50, 4)}${wheel(45, 17, 5)}M45 22v6M45 17l2-2M18 28V16h15v12M23 20v4M28 20v4M46 46v8`,
  other: `M32 10l19 11v22L32 54 13 43V21z${wheel(32, 32, 9)}`,
};

interface Props {
  uri?: string | null;
  category: MachineCategory;
  /** Gives it its size and corners. */
  className: string;
  label?: string;
  /** A small copy, shown while the photo loads, or if it cannot. */
  preview?: string;
  fit?: 'cover' | 'contain';
}

/** The category's drawing stands in where there is no photo, or it cannot be loaded. */
export function YardMachinePhoto({
  uri,
  category,
  className,
  label,
  preview,
  fit = 'cover',
}: Props): ReactElement {
  const [source, onError] = usePhotoSource(uri, preview);
  const ground = fit === 'cover' ? 'bg-raised' : '';
  return (
    <View className={`items-center justify-center overflow-hidden ${ground} ${className}`}>
      {source ? (
        <Picture
          uri={absoluteUrl(source)}
          preview={preview && preview !== source ? absoluteUrl(preview) : undefined}
          label={label ?? ''}
          fit={fit}
          onError={onError}
        />
      ) : (
        <View aria-hidden className="absolute h-[64%] max-h-[120px] w-[64%]">
          <Svg width="100%" height="100%" viewBox="0 0 64 64">
            <Path
              d={DRAWINGS[category]}
              fill="none"
              stroke={COLORS.faint}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
    </View>
  );
}
