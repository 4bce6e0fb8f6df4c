import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useListFriendRecordsQuery } from '../../store/api/head2headEndpoints';
import LinkButton from '../Button/LinkButton';
import ChartCard from '../Chart/ChartCard';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import RecordBars from './RecordBars';
import RetryRow from './RetryRow';

/** The viewer's record against friends and their mirrors, as a page of Your Game. */
export default function Head2HeadChart(): ReactNode {
  const navigation = useNavigation();
  const { data: records, isError, refetch } = useListFriendRecordsQuery();

  const renderContent = (): ReactNode => {
    if (records) {
      return <RecordBars records={records} />;
    }
    return isError ? (
      <RetryRow message="Couldn’t load your record." onRetry={refetch} />
    ) : (
      <SkeletonBlock height={70} />
    );
  };

  return (
    <ChartCard
      title="Head2Head"
      right={
        <LinkButton
          label="By friend"
          className="-my-3"
          onPress={() => navigation.navigate('Head2Head')}
        />
      }
    >
      {renderContent()}
    </ChartCard>
  );
}
