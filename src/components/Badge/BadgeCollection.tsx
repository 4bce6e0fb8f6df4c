import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type {
  BadgeCode,
  PlayerBadge,
} from '../../store/api/generated/profiles';
import { colors } from '../../theme/colors';
import ProgressRing from '../Feedback/ProgressRing';
import Card from '../Layout/Card';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import AppText from '../Text/AppText';
import SectionHeading from '../Text/SectionHeading';
import BadgeMedal from './BadgeMedal';
import BadgeProgress from './BadgeProgress';
import BadgeTile from './BadgeTile';
import { sortBadges } from './sortBadges';

interface BadgeCollectionProps {
  badges: PlayerBadge[];
  onSelect(code: BadgeCode): void;
}

export default function BadgeCollection({
  badges,
  onSelect,
}: BadgeCollectionProps): ReactNode {
  const sortedBadges = sortBadges(badges);
  const earnedBadges = sortedBadges.filter(badge => badge.earnedAt !== null);
  const lockedBadges = sortedBadges.filter(badge => badge.earnedAt === null);

  return (
    <>
      <Card variant="hero" className="gap-5">
        <View accessible className="flex-row items-center gap-4">
          <ProgressRing
            size={56}
            progress={earnedBadges.length / badges.length}
          >
            <Award size={24} color={colors.highlight} />
          </ProgressRing>
          <View>
            <AppText variant="caption">Earned</AppText>
            <AppText variant="cardTitle" isTabular>
              {earnedBadges.length} of {badges.length}
            </AppText>
          </View>
        </View>
        {earnedBadges.length > 0 && (
          <View className="-mx-2 flex-row flex-wrap gap-y-4">
            {earnedBadges.map(badge => (
              <BadgeTile
                key={badge.code}
                badge={badge}
                className="w-[33.3%]"
                onPress={() => onSelect(badge.code)}
              />
            ))}
          </View>
        )}
      </Card>
      {lockedBadges.length > 0 && (
        <>
          <SectionHeading title="Still to earn" />
          <ListGroup>
            {lockedBadges.map(badge => (
              <ListRow
                key={badge.code}
                title={badge.name}
                left={<BadgeMedal code={badge.code} isLocked />}
                subtitle={
                  <View className="gap-1">
                    <AppText variant="caption">{badge.description}</AppText>
                    <BadgeProgress badge={badge} />
                  </View>
                }
                className="py-1"
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
