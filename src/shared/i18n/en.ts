import account from './en/account.json';
import calendar from './en/calendar.json';
import checkIns from './en/checkIns.json';
import common from './en/common.json';
import dayOff from './en/dayOff.json';
import errors from './en/errors.json';
import feed from './en/feed.json';
import gifts from './en/gifts.json';
import health from './en/health.json';
import help from './en/help.json';
import home from './en/home.json';
import inbox from './en/inbox.json';
import invite from './en/invite.json';
import join from './en/join.json';
import managePact from './en/managePact.json';
import me from './en/me.json';
import meals from './en/meals.json';
import missedDay from './en/missedDay.json';
import mood from './en/mood.json';
import moodClues from './en/moodClues.json';
import myData from './en/myData.json';
import newPact from './en/newPact.json';
import nudges from './en/nudges.json';
import onboarding from './en/onboarding.json';
import pactDetail from './en/pactDetail.json';
import pactTypes from './en/pactTypes.json';
import pacts from './en/pacts.json';
import paywall from './en/paywall.json';
import permissions from './en/permissions.json';
import pet from './en/pet.json';
import petChat from './en/petChat.json';
import { petChatScripts } from './en/petChatScripts';
import petGreetings from './en/petGreetings.json';
import photos from './en/photos.json';
import places from './en/places.json';
import postcards from './en/postcards.json';
import quit from './en/quit.json';
import recap from './en/recap.json';
import referrals from './en/referrals.json';
import reminders from './en/reminders.json';
import reports from './en/reports.json';
import safety from './en/safety.json';
import shareCards from './en/shareCards.json';
import shell from './en/shell.json';
import signIn from './en/signIn.json';
import treats from './en/treats.json';
import undo from './en/undo.json';
import votes from './en/votes.json';
import wake from './en/wake.json';
import weekReview from './en/weekReview.json';
import weight from './en/weight.json';
import widget from './en/widget.json';
import workout from './en/workout.json';
import year from './en/year.json';

export const en = {
  account,
  calendar,
  checkIns,
  common,
  dayOff,
  errors,
  feed,
  gifts,
  health,
  help,
  home,
  inbox,
  invite,
  join,
  managePact,
  me,
  meals,
  missedDay,
  mood,
  moodClues,
  myData,
  newPact,
  nudges,
  onboarding,
  pactDetail,
  pactTypes,
  pacts,
  paywall,
  permissions,
  pet,
  petChat,
  petChatScripts,
  petGreetings,
  photos,
  places,
  postcards,
  quit,
  recap,
  referrals,
  reminders,
  reports,
  safety,
  shareCards,
  shell,
  signIn,
  treats,
  undo,
  votes,
  wake,
  weekReview,
  weight,
  widget,
  workout,
  year,
};
