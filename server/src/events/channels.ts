export type ChannelKind = 'league' | 'session' | 'user';
export type Channel = `${ChannelKind}:${string}`;

export function getUserChannel(userId: string): Channel {
  return `user:${userId}`;
}
