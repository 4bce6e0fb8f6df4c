import type { MirrorTier } from '@homefelt/domain';
import { colors } from './colors';

export const tierColors = {
  Bronze: '#D68A4C',
  Silver: '#CBD2DE',
  Gold: colors.highlight,
  Platinum: '#7FE8D8',
  Diamond: colors.info,
  Fire: '#FF7A45',
} as const satisfies Record<MirrorTier, string>;
