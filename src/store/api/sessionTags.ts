type SessionTag = { type: 'Session' | 'EntryHistory'; id: string };

/** The tags of an endpoint whose argument has a `sessionId`. */
export function provideSessionTag(type: SessionTag['type']) {
  return (
    _response: unknown,
    _error: unknown,
    { sessionId }: { sessionId: string },
  ): SessionTag[] => [{ type, id: sessionId }];
}
