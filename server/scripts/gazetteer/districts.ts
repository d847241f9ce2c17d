import { keyOfName } from '../../src/features/places/spelling';
import type { Located, Town } from './towns';

const idOf = (name: string, state: string) => `${keyOfName(name)}, ${state}`;

/** The post still says Gurgaon and Allahabad. A district takes the present name of its town. */
export function districtRenamer(towns: Town[]) {
  const presentNames = new Map(
    towns
      .toSorted((a, b) => a.population - b.population)
      .flatMap(({ names, formerName, state }) =>
        [names[0], formerName].map((name) => [idOf(name, state), names[0]] as const),
      ),
  );
  return <Place extends Located>(place: Place): Place => {
    const district = place.district.replace(/ ?\(.*/, '');
    return { ...place, district: presentNames.get(idOf(district, place.state)) ?? district };
  };
}
