import type { ReactNode } from 'react';

const COLUMN_COUNT = 3;
const TILE_PITCH = 108;

const RINGS =
  'M16 50a34 34 0 1 0 68 0 34 34 0 1 0-68 0M29 50a21 21 0 1 0 42 0 21 21 0 1 0-42 0M42 50a8 8 0 1 0 16 0 8 8 0 1 0-16 0';
const ZIGZAGS =
  'M18 34l16-12 16 12 16-12 16 12M18 56l16-12 16 12 16-12 16 12M18 78l16-12 16 12 16-12 16 12';
const LEAVES =
  'M50 50Q18 50 18 18q32 0 32 32 0-32 32-32 0 32-32 32 32 0 32 32-32 0-32-32 0 32-32 32 0-32 32-32';
const DIAMONDS = 'M50 14l36 36-36 36-36-36zM50 32l18 18-18 18-18-18zM50 50h0';
const WEAVE =
  'M20 20h22M20 31h22M20 42h22M58 20v22M69 20v22M80 20v22M20 58v22M31 58v22M42 58v22M58 58h22M58 69h22M58 80h22';
const BRIEFCASE = 'M20 36h60v40H20zM38 36V24h24v12M40 36v40M60 36v40';

const TILES = [
  [LEAVES, 'dim'],
  [ZIGZAGS, 'dim'],
  [RINGS, 'accent'],
  [WEAVE, 'dim'],
  [BRIEFCASE, 'bright'],
  [DIAMONDS, 'dim'],
  [ZIGZAGS, 'accent'],
  [RINGS, 'dim'],
  [LEAVES, 'dim'],
];

/** A grid of motifs in the manner of adire cloth. */
export function HeroPattern(): ReactNode {
  return (
    <svg className="pattern desktop-only" viewBox="0 0 316 316" aria-hidden>
      {TILES.map(([motif, tone], index) => {
        const x = (index % COLUMN_COUNT) * TILE_PITCH;
        const y = Math.floor(index / COLUMN_COUNT) * TILE_PITCH;
        return (
          <g key={index} className={tone} transform={`translate(${x} ${y})`}>
            <rect width={100} height={100} rx={14} />
            <path d={motif} />
          </g>
        );
      })}
    </svg>
  );
}
