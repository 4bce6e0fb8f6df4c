import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type {
  BadgeCode,
  PlayerBadge,
} from '../../store/api/generated/profiles';
import LinkButton from '../Button/LinkButton';
import type { QueryResult } from '../Feedback/QueryView';
import SectionQueryView from '../Feedback/SectionQueryView';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import SectionHeading from '../Text/SectionHeading';
import BadgeSheet from './BadgeSheet';
import BadgeTile from './BadgeTile';
import { sortBadges } from './sortBadges';

interface BadgeSectionProps {
  userId: string;
  query: QueryResult<PlayerBadge[]>;
}

export default function BadgeSection({
  userId,
  query,
}: BadgeSectionProps): ReactNode {
  const navigation = useNavigation();
  const [selectedCode, setSelectedCode] = useState<BadgeCode | null>(null);
  const tileCount = useIsNarrow() ? 3 : 4;

  return (
    <>
      <SectionHeading
        title="Badges"
        right={
          <LinkButton
            label="See all"
            accessibilityLabel="See all badges"
            onPress={() => navigation.navigate('Badges', { userId })}
          />
        }
      />
      <SectionQueryView
        query={query}
        errorMessage="Couldn’t load the badges."
        skeleton={<SkeletonBlock height={74} />}
      >
        {badges => (
          <View className="flex-row">
            {sortBadges(badges)
              .slice(0, tileCount)
              .map(badge => (
                <BadgeTile
                  key={badge.code}
                  badge={badge}
                  className="flex-1"
                  onPress={() => setSelectedCode(badge.code)}
                />
              ))}
          </View>
        )}
      </SectionQueryView>
      <BadgeSheet
        badge={query.data?.find(badge => badge.code === selectedCode)}
        onClose={() => setSelectedCode(null)}
      />
    </>
  );
}
