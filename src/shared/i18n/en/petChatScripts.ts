import cheers from './petChatScripts/cheers.json';
import comforts from './petChatScripts/comforts.json';
import games from './petChatScripts/games.json';
import keptDays from './petChatScripts/keptDays.json';
import milestones from './petChatScripts/milestones.json';
import misses from './petChatScripts/misses.json';
import moods from './petChatScripts/moods.json';
import mysteries from './petChatScripts/mysteries.json';
import pacts from './petChatScripts/pacts.json';
import routines from './petChatScripts/routines.json';

/** By script id. Read features/pet-chat/model/scripts.ts before changing a script. */
export const petChatScripts = {
  ...cheers,
  ...comforts,
  ...games,
  ...keptDays,
  ...milestones,
  ...misses,
  ...moods,
  ...mysteries,
  ...pacts,
  ...routines,
};
