import * as api from '@oddjobs/core/api/personal-data';
import type { Feature } from '../../context';
import { deleteAccount } from './deletion';

export const personalData: Feature = {
  routes(route, context) {
    route(api.deleteAccount, ({ userId, body }) => deleteAccount(context, userId, body.password));
  },
};
