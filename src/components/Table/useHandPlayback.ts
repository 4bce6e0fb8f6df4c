import type { HandView } from '@homefelt/domain';
import { useEffect, useMemo, useState } from 'react';
import { buildHandFrames, type HandFrame } from './handFrames';

export interface HandPlayback {
  frame: HandFrame;
  frameIndex: number;
  /** `frame` shows the current state of the hand. */
  isCurrent: boolean;
  /** The last frame has been on screen for its whole duration. */
  isIdle: boolean;
}

/** Steps through the frames of `hand`, so that changes that arrive together appear in turn. */
export function useHandPlayback(
  hand: HandView,
  handNumber: number,
): HandPlayback {
  const frames = useMemo(() => buildHandFrames(hand), [hand]);
  const lastFrameIndex = frames.length - 1;
  // A hand first seen in progress, as after a restart, is not replayed.
  const initialCount = hand.actions.length > 0 ? lastFrameIndex : 0;
  const [playedFrameCount, setPlayedFrameCount] = useState(initialCount);
  const [playingHandNumber, setPlayingHandNumber] = useState(handNumber);

  if (playingHandNumber !== handNumber) {
    setPlayingHandNumber(handNumber);
    setPlayedFrameCount(initialCount);
  }

  const frameIndex = Math.min(playedFrameCount, lastFrameIndex);
  const frame = frames[frameIndex];
  const isIdle = playedFrameCount > lastFrameIndex;

  useEffect(() => {
    if (isIdle) {
      return;
    }
    const timer = setTimeout(
      () => setPlayedFrameCount(frameIndex + 1),
      frame.durationMs,
    );
    return () => clearTimeout(timer);
  }, [isIdle, frameIndex, frame.durationMs, handNumber]);

  return {
    frame,
    frameIndex,
    isCurrent: frameIndex === lastFrameIndex,
    isIdle,
  };
}
