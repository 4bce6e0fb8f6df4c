import type { Challenge } from '../../store/api/generated/challenges';

interface StatusText {
  title: string;
  message: string;
}

/** The challenger's view of `challenge`. */
export function describeChallengeStatus({
  status,
  opponent,
}: Challenge): StatusText {
  const name = opponent.displayName;
  switch (status) {
    case 'pending':
      return {
        title: `Waiting for ${name}`,
        message: 'The match starts as soon as they accept.',
      };
    case 'accepted':
      return {
        title: `${name} accepted`,
        message: 'The cards are being dealt.',
      };
    case 'declined':
      return {
        title: `${name} declined`,
        message: 'Not this time. Their mirror never says no.',
      };
    case 'expired':
      return {
        title: 'Challenge expired',
        message: `${name} didn’t answer in time. Their mirror is always ready.`,
      };
    case 'cancelled':
      return {
        title: 'Challenge canceled',
        message: `${name} can no longer accept it.`,
      };
  }
}
