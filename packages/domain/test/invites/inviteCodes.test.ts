import { describe, expect, it } from 'vitest';
import {
  generateInviteCode,
  parseInviteCode,
  parseInviteLink,
} from '../../src/index.ts';

describe('generateInviteCode', () => {
  it('draws six characters from A-Z and 2-9', () => {
    const indexes = [0, 25, 26, 33, 8, 14];

    const inviteCode = generateInviteCode(() => indexes.shift() ?? 0);

    expect(inviteCode).toBe('AZ29IO');
  });

  it('passes the alphabet length to the random source', () => {
    expect(generateInviteCode(length => length - 1)).toBe('999999');
  });
});

describe('parseInviteCode', () => {
  it.each([
    'K7QM4X',
    'k7qm4x',
    ' K7Q M4X\n',
    'homefelt://join/K7QM4X',
    'https://homefelt.example/join/k7qm4x',
    'https://homefelt.example/api/join/K7QM4X?source=chat',
    'Join Thursday Game: https://homefelt.example/join/K7QM4X.',
  ])('reads %j as K7QM4X', text => {
    expect(parseInviteCode(text)).toBe('K7QM4X');
  });

  it('reads 0 as O and 1 as I', () => {
    expect(parseInviteCode('C01N22')).toBe('COIN22');
  });

  it.each([
    '',
    'K7QM4',
    'K7QM4XX',
    'K7QM4!',
    'https://homefelt.example/join/K7QM4XX',
    'https://homefelt.example/menu/K7QM4X',
  ])('rejects %j', text => {
    expect(parseInviteCode(text)).toBeNull();
  });
});

describe('parseInviteLink', () => {
  it('rejects a six-letter word that is not in a link', () => {
    expect(parseInviteLink('COFFEE')).toBeNull();
  });
});
