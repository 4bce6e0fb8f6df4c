// Restoring the cache skips endpoints that are not injected yet, and Metro
// loads a module on first use unless it is imported for its side effects.
import '../store/api/accountEndpoints';
import '../store/api/botEndpoints';
import '../store/api/chatEndpoints';
import '../store/api/entryEndpoints';
import '../store/api/feedEndpoints';
import '../store/api/fishEndpoints';
import '../store/api/friendEndpoints';
import '../store/api/guestEndpoints';
import '../store/api/head2headEndpoints';
import '../store/api/joinRequestEndpoints';
import '../store/api/leagueEndpoints';
import '../store/api/memberEndpoints';
import '../store/api/mirrorEndpoints';
import '../store/api/notificationEndpoints';
import '../store/api/profileEndpoints';
import '../store/api/rundownEndpoints';
import '../store/api/seasonEndpoints';
import '../store/api/sessionEndpoints';
import '../store/api/standingEndpoints';

/** The queries whose responses are readable without a connection. The names are stored on phones. */
export const OFFLINE_ENDPOINT_NAMES: ReadonlySet<string | undefined> = new Set([
  'archivedSeasonPages',
  'countUnreadMessages',
  'feedPages',
  'fishPages',
  'friendPages',
  'friendRequestPages',
  'getAccount',
  'getArchivedSeason',
  'getCurrentRundowns',
  'getEntryHistory',
  'getJoinRequest',
  'getLeague',
  'getLedger',
  'getMyMirror',
  'getPlayerProfile',
  'getSession',
  'getSessionRecap',
  'inboxPages',
  'listAllTimeStandings',
  'listBots',
  'listFriendMirrors',
  'listFriendRecords',
  'listFriendSuggestions',
  'listGuests',
  'listJoinRequests',
  'listLeagues',
  'listMembers',
  'listPendingMembers',
  'listPlayerBadges',
  'listSessionPages',
  'listStandings',
  'messagePages',
]);
