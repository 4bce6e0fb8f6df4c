import { createHash } from 'node:crypto';
import { normalizeDisplayName } from '@homefelt/domain';
import { groupBy } from '../../common/group-by.js';
import type { LeaguePlayer } from '../../memberships/league-player.schemas.js';

interface StoredSession {
  localDate: string;
  /** Of its results under today's names and, if it was imported, under the file's names. */
  fingerprints: string[];
}

export interface StoredSessionRow {
  localDate: string;
  fileFingerprint: string | null;
  netsByMembershipId: Record<string, number>;
}

/** A session's identity is its date with each player's net, in any order. */
export function calculateFingerprint(
  localDate: string,
  results: { playerName: string; net: number }[],
): string {
  const lines = results
    .map(result => `${normalizeDisplayName(result.playerName)}\t${result.net}`)
    .sort();
  return createHash('sha256')
    .update([localDate, ...lines].join('\n'))
    .digest('base64');
}

/** Each stored session matches at most once, because two games can have the same outcome. */
export class StoredSessions {
  private readonly unmatchedSessions: Set<StoredSession>;
  private readonly matchesByFingerprint: Map<
    string,
    { session: StoredSession }[]
  >;

  constructor(sessions: StoredSession[]) {
    this.unmatchedSessions = new Set(sessions);
    this.matchesByFingerprint = groupBy(
      sessions.flatMap(session =>
        session.fingerprints.map(fingerprint => ({ fingerprint, session })),
      ),
      match => match.fingerprint,
    );
  }

  /** Returns whether an unmatched session has `fingerprint`, and marks that session as matched. */
  claimMatch(fingerprint: string): boolean {
    const matches = this.matchesByFingerprint.get(fingerprint) ?? [];
    for (let match = matches.pop(); match; match = matches.pop()) {
      if (this.unmatchedSessions.delete(match.session)) {
        return true;
      }
    }
    return false;
  }

  listUnmatchedDates(): Set<string> {
    return new Set(
      [...this.unmatchedSessions].map(session => session.localDate),
    );
  }
}

export function indexStoredSessions(
  rows: StoredSessionRow[],
  roster: LeaguePlayer[],
): StoredSessions {
  const namesById = new Map(
    roster.map(player => [player.membershipId, player.displayName]),
  );
  const sessions = rows.map(
    ({ localDate, fileFingerprint, netsByMembershipId }) => {
      const results = Object.entries(netsByMembershipId).map(
        ([membershipId, net]) => ({
          playerName: namesById.get(membershipId) ?? membershipId,
          net,
        }),
      );
      const fingerprints = [
        calculateFingerprint(localDate, results),
        fileFingerprint,
      ];
      return {
        localDate,
        fingerprints: fingerprints.filter(value => value !== null),
      };
    },
  );
  return new StoredSessions(sessions);
}
