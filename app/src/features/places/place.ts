import type { Place } from '@oddjobs/core/api/places';
import { point } from '@oddjobs/core/fields/common';
import { reject } from '@oddjobs/core/fields/problems';
import type { Point } from '@oddjobs/core/geo';

export const pointOf = ({ lat, lon }: Place): Point => ({ lat: Number(lat), lng: Number(lon) });

/** "MG Road" and "Bengaluru, Karnataka". Every place is in India, so that goes unsaid. */
export function namesOf({ display_name }: Place) {
  const [title = '', ...around] = display_name.replace(/, India$/, '').split(', ');
  return { title, subtitle: around.join(', ') };
}

/** A form's rule for what a LocationPicker holds. */
export const pickedPoint = point
  .nullable()
  .transform((picked, context) => picked ?? reject(context, 'locationRequired'));
