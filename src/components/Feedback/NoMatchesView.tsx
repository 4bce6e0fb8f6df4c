import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import EmptyView from './EmptyView';

interface NoMatchesViewProps {
  title: string;
  message: string;
}

/** An empty search result. It stays near the search field, clear of the keyboard. */
export default function NoMatchesView(props: NoMatchesViewProps): ReactNode {
  return (
    <View className="pt-4">
      <EmptyView isCompact icon={SearchX} {...props} />
    </View>
  );
}
