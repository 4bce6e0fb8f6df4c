export const LONG_LEAGUE_NAME = 'Wednesday Night Championship of the West';
export const LONG_PLAYER_NAME = 'Maximilian Wolfeboro';
export const LARGE_NET = 123_456_700;
