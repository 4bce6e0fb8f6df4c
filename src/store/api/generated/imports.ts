import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    previewImport: build.mutation<
      PreviewImportApiResponse,
      PreviewImportApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/imports/preview`,
        method: 'POST',
        body: queryArg.previewImportRequest,
      }),
    }),
    createImport: build.mutation<CreateImportApiResponse, CreateImportApiArg>({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/imports`,
        method: 'POST',
        body: queryArg.createImportRequest,
      }),
    }),
    getLatestImport: build.query<
      GetLatestImportApiResponse,
      GetLatestImportApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/imports/latest`,
      }),
    }),
    undoImport: build.mutation<UndoImportApiResponse, UndoImportApiArg>({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/imports/${queryArg.importId}`,
        method: 'DELETE',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type PreviewImportApiResponse = /** status 200  */ ImportPreview;
export type PreviewImportApiArg = {
  leagueId: string;
  previewImportRequest: PreviewImportRequest;
};
export type CreateImportApiResponse = /** status 201  */ HistoryImport;
export type CreateImportApiArg = {
  leagueId: string;
  createImportRequest: CreateImportRequest;
};
export type GetLatestImportApiResponse = /** status 200  */ LatestImport;
export type GetLatestImportApiArg = {
  leagueId: string;
};
export type UndoImportApiResponse = unknown;
export type UndoImportApiArg = {
  leagueId: string;
  importId: string;
};
export type ImportColumnRole =
  | 'date'
  | 'player'
  | 'net'
  | 'buyIn'
  | 'buyInCount'
  | 'rebuyCount'
  | 'cashOut'
  | 'hours'
  | 'game'
  | 'currency'
  | 'playerNet'
  | 'dateNet'
  | 'ignored';
export type ImportColumn = {
  header: string;
  sampleCells: string[];
  role: ImportColumnRole;
};
export type ImportQuestion =
  | {
      kind: 'dateOrder';
      cellText: string;
      readings: {
        dayFirst: string;
        monthFirst: string;
      };
    }
  | {
      kind: 'year';
      cellText: string;
    }
  | {
      kind: 'amountUnit';
      cellText: string;
      readings: {
        cents: string;
        wholeUnits: string;
      };
    };
export type Currency = {
  code: string;
  exponent: number;
};
export type ImportSession = {
  localDate: string;
  playerCount: number;
  winnerName: string;
  winnerNet: number;
  imbalance: number;
};
export type LeaguePlayer = {
  membershipId: string;
  userId: string | null;
  displayName: string;
  kind: 'member' | 'guest' | 'deleted';
  verified: boolean;
};
export type ImportPlayer = {
  name: string;
  leaguePlayer: LeaguePlayer | null;
  filePlayers: {
    playerKey: string;
    names: string[];
    guestName: string;
  }[];
  net: number;
  sessionCount: number;
};
export type ImportWarning = {
  rowNumber: number;
  message: string;
  isLeftOut: boolean;
};
export type ImportSummary = {
  currency: Currency;
  newSessionCount: number;
  knownSessionCount: number;
  resultCount: number;
  firstDate: string | null;
  lastDate: string | null;
  /** The newest 500 new sessions. */
  sessions: ImportSession[];
  players: ImportPlayer[];
  candidates: LeaguePlayer[];
  warningCount: number;
  /** The first 200 warnings. */
  warnings: ImportWarning[];
};
export type ImportPreview = {
  columns: ImportColumn[];
  questions: ImportQuestion[];
  summary: ImportSummary | null;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type PlayerAssignment =
  | {
      playerKey: string;
      membershipId: string;
    }
  | {
      playerKey: string;
      guestName: string;
    };
export type ImportOptions = {
  dateOrder?: 'dayFirst' | 'monthFirst';
  year?: number;
  amountUnit?: 'cents' | 'wholeUnits';
  columnRoles?: ImportColumnRole[];
  assignments?: PlayerAssignment[];
};
export type PreviewImportRequest = {
  text: string;
  options: ImportOptions;
};
export type HistoryImport = {
  id: string;
  fileName: string | null;
  sessionCount: number;
  resultCount: number;
  guestCount: number;
  createdAt: string;
};
export type CreateImportRequest = {
  text: string;
  options: ImportOptions;
  id: string;
  fileName: string | null;
};
export type LatestImport = {
  latestImport: HistoryImport | null;
};
