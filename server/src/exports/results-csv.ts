import { HttpStatus } from '@nestjs/common';
import { stringify } from 'csv-stringify/sync';
import { ApiException } from '../common/api.exception.js';
import { formatNameCell } from '../imports/parsing/cells/name-cell.js';
import type { LeaguePlayer } from '../memberships/league-player.schemas.js';
import type { SessionLines } from './export-lines.js';

/** Without it, Excel reads UTF-8 as the local code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const HEADER_LINE = 'Date,Game,Player,Buy-in,Cash-out,Net,Hours,Currency\r\n';
const MEMBERSHIP_ID_CELL = /^[^,\n]+/gm;

function formatCsvName(displayName: string): string {
  return stringify([[formatNameCell(displayName)]], { eof: false });
}

export function formatResultsCsv(
  sessions: SessionLines[],
  roster: LeaguePlayer[],
): string {
  const namesByMembershipId = new Map(
    roster.map(player => [
      player.membershipId,
      formatCsvName(player.displayName),
    ]),
  );

  function getName(membershipId: string): string {
    const name = namesByMembershipId.get(membershipId);
    if (name === undefined) {
      // A guest was created or deleted between the reads of `sessions` and `roster`.
      throw new ApiException(
        HttpStatus.CONFLICT,
        'RESULTS_CHANGED',
        'The results just changed. Try again.',
      );
    }
    return name;
  }

  const lines = sessions.map(({ localDate, text }, index) => {
    // The game number keeps two games of one date apart.
    const gameCells = `${localDate},${index + 1},`;
    return text.replace(MEMBERSHIP_ID_CELL, id => gameCells + getName(id));
  });
  return BYTE_ORDER_MARK + HEADER_LINE + lines.join('');
}
