import account from './en/account.json';
import checkIns from './en/checkIns.json';
import common from './en/common.json';
import errors from './en/errors.json';
import feed from './en/feed.json';
import help from './en/help.json';
import home from './en/home.json';
import inbox from './en/inbox.json';
import invite from './en/invite.json';
import join from './en/join.json';
import managePact from './en/managePact.json';
import me from './en/me.json';
import meals from './en/meals.json';
import missedDay from './en/missedDay.json';
import newPact from './en/newPact.json';
import onboarding from './en/onboarding.json';
import pactDetail from './en/pactDetail.json';
import pactTypes from './en/pactTypes.json';
import pacts from './en/pacts.json';
import permissions from './en/permissions.json';
import photos from './en/photos.json';
import places from './en/places.json';
import quit from './en/quit.json';
import recap from './en/recap.json';
import reminders from './en/reminders.json';
import safety from './en/safety.json';
import shareCards from './en/shareCards.json';
import shell from './en/shell.json';
import signIn from './en/signIn.json';
import votes from './en/votes.json';
import wake from './en/wake.json';
import weight from './en/weight.json';
import workout from './en/workout.json';

export const en = {
  account,
  checkIns,
  common,
  errors,
  feed,
  help,
  home,
  inbox,
  invite,
  join,
  managePact,
  me,
  meals,
  missedDay,
  newPact,
  onboarding,
  pactDetail,
  pactTypes,
  pacts,
  permissions,
  photos,
  places,
  quit,
  recap,
  reminders,
  safety,
  shareCards,
  shell,
  signIn,
  votes,
  wake,
  weight,
  workout,
};
