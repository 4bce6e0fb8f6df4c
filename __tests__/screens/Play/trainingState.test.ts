import {
  createSeededRandom,
  getHandNumber,
  pauseMatch,
} from '@homefelt/domain';
import {
  applyViewerAction,
  createUpload,
  getAutomaticStepDelayMs,
  playAutomaticStep,
  type BotPolicy,
  type TrainingState,
} from '../../../src/screens/Play/trainingState';
import { createMatchState, type HandOptions } from '../../fixtures/play';

const random = createSeededRandom(1);
const chooseCheck: BotPolicy = () => ({
  action: { type: 'check' },
  attackedHabit: null,
});

function createState(options?: HandOptions): TrainingState {
  return {
    id: 'match',
    startedAtMs: 0,
    match: createMatchState(options),
    decisions: [],
    attackedHabits: [],
  };
}

it('records the viewer’s decisions and not the bot’s', () => {
  const afterCall = applyViewerAction(createState(), { type: 'call' });

  const afterCheck = playAutomaticStep(
    afterCall,
    chooseCheck,
    Date.now(),
    random,
  );

  expect(afterCheck.decisions).toHaveLength(1);
});

it('collects the habit that the bot attacked', () => {
  const attackedHabit = {
    kind: 'overBluff',
    rate: 0.4,
    observationCount: 30,
  } as const;
  const policy: BotPolicy = () => ({ action: { type: 'call' }, attackedHabit });

  const state = playAutomaticStep(
    createState({ actions: [60] }),
    policy,
    Date.now(),
    random,
  );

  expect(state.attackedHabits).toEqual([attackedHabit]);
});

it('deals the next hand after a finished one', () => {
  const state = playAutomaticStep(
    createState({ actions: ['fold'] }),
    chooseCheck,
    Date.now(),
    random,
  );

  expect(getHandNumber(state.match)).toBe(2);
});

it('pauses before the bot acts', () => {
  expect(getAutomaticStepDelayMs(createMatchState({ actions: [60] }))).toBe(
    900,
  );
});

it.each([
  ['it is the viewer’s turn', createMatchState()],
  [
    'the match is paused',
    pauseMatch(createMatchState({ actions: [60] }), Date.now()),
  ],
  ['the match is over', createMatchState({ actions: [1000, 'call'] })],
])('schedules no step while %s', (_condition, match) => {
  expect(getAutomaticStepDelayMs(match)).toBeNull();
});

it.each<[HandOptions, object]>([
  [
    { actions: [1000, 'call'] },
    { isWin: true, endReason: 'bust', handsPlayed: 1 },
  ],
  [
    { actions: ['fold'], isOvertimeHand: true },
    { isWin: false, endReason: 'overtime', handsPlayed: 1 },
  ],
  [{ actions: ['call'] }, { isWin: false, endReason: 'left', handsPlayed: 0 }],
])('uploads the match %j as %j', (options, expectedFields) => {
  expect(createUpload(createState(options), Date.now())).toMatchObject(
    expectedFields,
  );
});
