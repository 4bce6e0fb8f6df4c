import { DEMO_CITY_ID, type DemoPlayerName } from './demo-context.js';

const ROUND_ROCK_CITY_ID = 4724129;

export interface DemoLeague {
  /** Fixed, so that later seeds and the screenshots can name the league. */
  id: string;
  name: string;
  /** In US cents. */
  buyIn: number;
  isPublic: boolean;
  cityId: number;
  ageDays: number;
  commissioner: DemoPlayerName;
  /** They join on the day of creation. */
  otherMembers: DemoPlayerName[];
  pendingPlayers: DemoPlayerName[];
}

export const THURSDAY_GAME: DemoLeague = {
  id: 'd0000000-0000-4000-8000-000000000001',
  name: 'Thursday Game',
  buyIn: 2000,
  isPublic: false,
  cityId: DEMO_CITY_ID,
  ageDays: 336,
  commissioner: 'RiverRat',
  otherMembers: [
    'Maya',
    'Theo',
    'Dutch',
    'NitQueen',
    'BigSlick',
    'Priya',
    'Marcus',
    'LuckyLena',
  ],
  pendingPlayers: ['Jonah'],
};

export const SUNDAY_SHARKS: DemoLeague = {
  id: 'd0000000-0000-4000-8000-000000000002',
  name: 'Sunday Sharks',
  buyIn: 5000,
  isPublic: true,
  cityId: DEMO_CITY_ID,
  ageDays: 181,
  commissioner: 'Maya',
  otherMembers: ['Theo', 'Dutch', 'RiverRat', 'NitQueen', 'Marcus', 'Sam'],
  pendingPlayers: [],
};

export const OFFICE_GAME: DemoLeague = {
  id: 'd0000000-0000-4000-8000-000000000003',
  name: 'Office Game',
  buyIn: 1000,
  isPublic: false,
  cityId: ROUND_ROCK_CITY_ID,
  ageDays: 23,
  commissioner: 'Priya',
  otherMembers: ['Sam', 'Jonah', 'RiverRat', 'LuckyLena', 'BigSlick'],
  pendingPlayers: [],
};

/** Public leagues that RiverRat is not in, for Find a Table. */
const NEARBY_LEAGUES: DemoLeague[] = [
  {
    id: 'd0000000-0000-4000-8000-000000000004',
    name: 'Eastside Hold’em',
    buyIn: 2500,
    isPublic: true,
    cityId: DEMO_CITY_ID,
    ageDays: 6,
    commissioner: 'Marcus',
    otherMembers: ['Sam', 'Jonah', 'Dutch', 'LuckyLena', 'Theo'],
    pendingPlayers: [],
  },
  {
    id: 'd0000000-0000-4000-8000-000000000005',
    name: 'Tacos and Tells',
    buyIn: 1000,
    isPublic: true,
    cityId: DEMO_CITY_ID,
    ageDays: 4,
    commissioner: 'LuckyLena',
    otherMembers: ['Priya', 'BigSlick', 'Sam'],
    pendingPlayers: [],
  },
  {
    id: 'd0000000-0000-4000-8000-000000000006',
    name: 'Barton Springs Big Game',
    buyIn: 10_000,
    isPublic: true,
    cityId: DEMO_CITY_ID,
    ageDays: 2,
    commissioner: 'NitQueen',
    otherMembers: ['Maya', 'Dutch'],
    pendingPlayers: [],
  },
];

export const DEMO_LEAGUES = [
  THURSDAY_GAME,
  SUNDAY_SHARKS,
  OFFICE_GAME,
  ...NEARBY_LEAGUES,
];
