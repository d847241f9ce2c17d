import * as api from '@oddjobs/core/api/helpers';
import type { Feature } from '../../context';
import { saveAbout, saveArea, saveCategories, savePayout, setActive } from './onboarding';
import { readProfile } from './profile';
import { readSettings } from './settings';

export const helpers: Feature = {
  routes(route, context) {
    route(api.getHelperSettings, ({ userId }) => readSettings(context.db, userId));
    route(api.saveHelperAbout, ({ userId, body }) => saveAbout(context, userId, body));
    route(api.saveHelperCategories, ({ userId, body }) => saveCategories(context, userId, body));
    route(api.saveHelperArea, ({ userId, body }) => saveArea(context, userId, body));
    route(api.saveHelperPayout, ({ userId, body }) => savePayout(context, userId, body));
    route(api.setHelperActive, ({ userId, body }) => setActive(context, userId, body.active));
    route(api.getHelperProfile, ({ userId, params }) => readProfile(context.db, userId, params.helperId));
  },
};
