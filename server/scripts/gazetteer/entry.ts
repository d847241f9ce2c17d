import type { Located, Town } from './towns';

/** A row of the `places` table, whose migration explains the columns. */
export interface Entry extends Located {
  kind: 'city' | 'district' | 'locality' | 'office' | 'pin';
  name: string;
  /** All that it can be found by. */
  names: string[];
  city?: Town;
  /** Its PIN code, if it comes from the post. */
  code?: string;
  prominence: number;
  reachKm: number;
}
