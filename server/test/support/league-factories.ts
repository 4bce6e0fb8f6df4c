import { randomUUID } from 'node:crypto';
import type {
  CreateLeagueRequest,
  LeagueDetails,
} from '../../src/leagues/league.schemas.js';
import type { TestServer } from './test-server.js';
import { CITY_IDS, createTestUser, type TestUser } from './user-factories.js';

export interface TestMember extends TestUser {
  membershipId: string;
}

export interface TestLeague {
  id: string;
  inviteCode: string;
  commissioner: TestMember;
}

export type TestLeagueOptions = Partial<CreateLeagueRequest> & {
  commissioner?: TestUser;
};

export function createLeagueRequest(
  fields: Partial<CreateLeagueRequest> = {},
): CreateLeagueRequest {
  return {
    id: randomUUID(),
    name: 'Thursday Game',
    buyIn: 2000,
    currency: 'USD',
    isPublic: false,
    cityId: CITY_IDS.austin,
    ...fields,
  };
}

/** Without `commissioner`, a new user creates the league. */
export async function createTestLeague(
  server: TestServer,
  { commissioner, ...fields }: TestLeagueOptions = {},
): Promise<TestLeague> {
  const user = commissioner ?? (await createTestUser(server));
  const { body } = await user.api
    .post('/leagues')
    .send(createLeagueRequest(fields))
    .expect(201);
  return {
    id: body.id,
    inviteCode: body.inviteCode,
    commissioner: { ...user, membershipId: body.membershipId },
  };
}

/** Sends a join request as `user`, or as a new user. */
export async function addPendingMember(
  server: TestServer,
  { inviteCode }: TestLeague,
  user?: TestUser,
): Promise<TestMember> {
  const requester = user ?? (await createTestUser(server));
  const { body } = await requester.api
    .post('/join-requests')
    .send({ inviteCode })
    .expect(201);
  return { ...requester, membershipId: body.membershipId };
}

/** Makes `user`, or a new user, an active member. */
export async function addTestMember(
  server: TestServer,
  league: TestLeague,
  user?: TestUser,
): Promise<TestMember> {
  const member = await addPendingMember(server, league, user);
  await league.commissioner.api
    .post(`/memberships/${member.membershipId}/approve`)
    .expect(204);
  return member;
}

export async function removeTestMember(
  league: TestLeague,
  member: TestMember,
): Promise<void> {
  await league.commissioner.api
    .delete(`/memberships/${member.membershipId}`)
    .expect(204);
}

export async function getLeagueDetails(
  league: TestLeague,
  viewer: TestUser = league.commissioner,
): Promise<LeagueDetails> {
  const { body } = await viewer.api.get(`/leagues/${league.id}`).expect(200);
  return body;
}
