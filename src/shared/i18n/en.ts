import checkIns from './en/checkIns.json';
import common from './en/common.json';
import errors from './en/errors.json';
import feed from './en/feed.json';
import home from './en/home.json';
import invite from './en/invite.json';
import join from './en/join.json';
import me from './en/me.json';
import newPact from './en/newPact.json';
import onboarding from './en/onboarding.json';
import pactDetail from './en/pactDetail.json';
import pactTypes from './en/pactTypes.json';
import pacts from './en/pacts.json';
import places from './en/places.json';
import quit from './en/quit.json';
import recap from './en/recap.json';
import shell from './en/shell.json';
import signIn from './en/signIn.json';
import wake from './en/wake.json';
import weight from './en/weight.json';
import workout from './en/workout.json';

export const en = {
  checkIns,
  common,
  errors,
  feed,
  home,
  invite,
  join,
  me,
  newPact,
  onboarding,
  pactDetail,
  pactTypes,
  pacts,
  places,
  quit,
  recap,
  shell,
  signIn,
  wake,
  weight,
  workout,
};
