import type { LucideIcon } from 'lucide-react-native';

export type TablePlayer =
  | { kind: 'user'; name: string; userId: string }
  | { kind: 'bot'; name: string; icon: LucideIcon; color: string };
