import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Fish from 'lucide-react-native/icons/fish';
import ScanFace from 'lucide-react-native/icons/scan-face';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Zap from 'lucide-react-native/icons/zap';
import type { ComponentType } from 'react';
import type { ColorName } from '../../theme/colors';
import HeadsUpArtwork from './HeadsUpArtwork';
import LedgerArtwork from './LedgerArtwork';
import PodiumArtwork from './PodiumArtwork';

export interface WelcomePageContent {
  Artwork: ComponentType;
  color: ColorName;
  title: string;
  message: string;
  features: { icon: LucideIcon; label: string }[];
}

export const WELCOME_PAGES: WelcomePageContent[] = [
  {
    Artwork: LedgerArtwork,
    color: 'profit',
    title: 'The books keep themselves',
    message:
      'Log buy-ins, rebuys and cash-outs in a tap. The whole table sees them at once.',
    features: [
      { icon: Zap, label: 'Live' },
      { icon: CloudOff, label: 'Works offline' },
    ],
  },
  {
    Artwork: PodiumArtwork,
    color: 'highlight',
    title: 'A hundred days to the crown',
    message:
      'Every night feeds your league’s standings, and every season is remembered.',
    features: [
      { icon: Drumstick, label: 'Dinners' },
      { icon: Fish, label: 'Fish of the Month' },
    ],
  },
  {
    Artwork: HeadsUpArtwork,
    color: 'info',
    title: 'Sharpen up between games',
    message: 'Five-minute heads-up against friends, bots and mirrors.',
    features: [
      { icon: ScanFace, label: 'Mirror Match' },
      { icon: SlidersHorizontal, label: 'Build-a-Bot' },
    ],
  },
];
