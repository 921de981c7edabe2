import common from './common.json';
import today from './today.json';
import job from './job.json';
import errors from './errors.json';
import sync from './sync.json';
import auth from './auth.json';
import team from './team.json';
import settings from './settings.json';
import home from './home.json';
import route from './route.json';
import plan from './plan.json';
import yards from './yards.json';
import review from './review.json';
import reports from './reports.json';
import device from './device.json';

export const es = {
  common,
  today,
  job,
  errors,
  sync,
  auth,
  team,
  settings,
  home,
  route,
  plan,
  yards,
  review,
  reports,
  device,
};
