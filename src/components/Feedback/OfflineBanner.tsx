import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { colors } from '../../theme/colors';
import AppText from '../Text/AppText';

function OfflineBanner(): ReactNode {
  const isOffline = useIsOffline();
  if (!isOffline) {
    return null;
  }
  return (
    <View
      aria-live="polite"
      className="mx-5 mb-3 flex-row items-center justify-center gap-2 rounded-full bg-highlight/15 px-3 py-1.5"
    >
      <CloudOff size={14} color={colors.highlight} />
      <AppText variant="pill" color="highlight" className="shrink">
        You’re offline
      </AppText>
    </View>
  );
}

export default memo(OfflineBanner);
