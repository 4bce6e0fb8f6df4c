import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { StatVisibility } from '../../store/api/generated/account';

interface VisibilityOption {
  value: StatVisibility;
  label: string;
  description: string;
  icon: LucideIcon;
}

export const VISIBILITY_OPTIONS: Record<StatVisibility, VisibilityOption> = {
  everyone: {
    value: 'everyone',
    label: 'Everyone',
    description: 'Any player on Homefelt',
    icon: Globe,
  },
  friends: {
    value: 'friends',
    label: 'Friends only',
    description: 'Friends you’ve accepted',
    icon: Users,
  },
  me: {
    value: 'me',
    label: 'Only me',
    description: 'Others see “Hidden”',
    icon: Lock,
  },
};
