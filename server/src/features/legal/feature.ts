import { getOperatorContact } from '@oddjobs/core/api/legal';
import type { Feature } from '../../context';

export const legal: Feature = {
  routes(route, { operatorContact }) {
    route(getOperatorContact, () => Promise.resolve(operatorContact));
  },
};
