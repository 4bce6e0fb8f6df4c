import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../theme/colors';
import LinkButton from '../Button/LinkButton';
import AppText from '../Text/AppText';

/** The part of an RTK Query infinite query's result that a list needs. */
export interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

export default function NextPageStatus({
  paging,
}: {
  paging: Paging;
}): ReactNode {
  if (paging.isFetchingNextPage) {
    return (
      <View className="h-11 justify-center">
        <ActivityIndicator aria-label="Loading more" color={colors.brandText} />
      </View>
    );
  }
  if (paging.isFetchNextPageError) {
    return (
      <View className="flex-row items-center justify-center gap-2">
        <AppText variant="caption">Couldn’t load more.</AppText>
        <LinkButton label="Retry" onPress={paging.fetchNextPage} />
      </View>
    );
  }
  return null;
}
