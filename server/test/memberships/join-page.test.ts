import { describe, expect, it } from 'vitest';
import { renderJoinPage } from '../../src/memberships/join-page.js';
import { createTestLeague } from '../support/league-factories.js';
import { startTestServer } from '../support/test-server.js';

const MARKUP = '"><b>bold</b>';

const server = await startTestServer();

describe('GET /join/:inviteCode', () => {
  it('links to the app without a token', async () => {
    const response = await server.api.get('/join/k7qm4x');

    expect(response.type).toBe('text/html');
    expect(response.text).toContain('href="homefelt://join/K7QM4X"');
  });

  it('answers alike for a real and an unknown code', async () => {
    const { inviteCode } = await createTestLeague(server);

    const realPage = await server.api.get(`/join/${inviteCode}`);
    const unknownPage = await server.api.get('/join/ZZZZZZ');

    expect(realPage.text).toBe(
      unknownPage.text.replaceAll('ZZZZZZ', inviteCode),
    );
  });

  it('does not print a malformed code', async () => {
    const { text } = await server.api.get(
      `/join/${encodeURIComponent(MARKUP)}`,
    );

    expect(text).toContain('This link is incomplete');
    expect(text).not.toContain('bold');
  });
});

describe('renderJoinPage', () => {
  it('escapes the code', () => {
    const html = renderJoinPage(MARKUP);

    expect(html).toContain('&quot;&gt;&lt;b&gt;bold');
    expect(html).not.toContain('<b>');
  });
});
