import { createNetwork } from '../../../src/services/native/network';

describe('native network', () => {
  it('removes a trailing slash from the configured origin', () => {
    const network = createNetwork('https://poker.example.com/');

    expect(network.serverOrigin).toBe('https://poker.example.com');
  });

  it.each([undefined, '', 'poker.example.com', 'https://example.com/api'])(
    'rejects the origin %p',
    configuredOrigin => {
      expect(() => createNetwork(configuredOrigin)).toThrow('SERVER_ORIGIN');
    },
  );
});
