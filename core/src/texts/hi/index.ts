import { accounts } from './accounts';
import { categories } from './categories';
import { chat } from './chat';
import { common } from './common';
import { errors } from './errors';
import { events } from './events';
import { helpers } from './helpers';
import { home } from './home';
import { jobs } from './jobs';
import { legal } from './legal';
import { mail } from './mail';
import { matching } from './matching';
import { money } from './money';
import { notifications } from './notifications';
import { offers } from './offers';
import { photos } from './photos';
import { places } from './places';
import { problems } from './problems';
import { profile } from './profile';
import { requests } from './requests';
import { reviews } from './reviews';
import { safety } from './safety';
import { shell } from './shell';
import { statuses } from './statuses';
import { tutorial } from './tutorial';
import { ui } from './ui';

export const hi = {
  accounts,
  categories,
  chat,
  common,
  errors,
  events,
  helpers,
  home,
  jobs,
  legal,
  mail,
  matching,
  money,
  notifications,
  offers,
  photos,
  places,
  problems,
  profile,
  requests,
  reviews,
  safety,
  shell,
  statuses,
  tutorial,
  ui,
};
