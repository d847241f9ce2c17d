import * as api from '@oddjobs/core/api/personal-data';
import type { Feature } from '../../context';
import { deleteAccount } from './deletion';
import { gatherData } from './download';

export const personalData: Feature = {
  routes(route, context) {
    route(api.downloadMyData, ({ userId }) => gatherData(context, userId));
    route(api.deleteAccount, ({ userId, body }) => deleteAccount(context, userId, body.password));
  },
};
