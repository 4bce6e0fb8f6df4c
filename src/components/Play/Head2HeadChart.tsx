import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useListFriendRecordsQuery } from '../../store/api/head2headEndpoints';
import LinkButton from '../Button/LinkButton';
import ChartCard from '../Chart/ChartCard';
import SectionQueryView from '../Feedback/SectionQueryView';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import RecordBars from './RecordBars';

/** The viewer's record against friends and their mirrors, as a page of Your Game. */
export default function Head2HeadChart(): ReactNode {
  const navigation = useNavigation();
  const recordsQuery = useListFriendRecordsQuery();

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
      <SectionQueryView
        query={recordsQuery}
        errorMessage="Couldn’t load your record."
        skeleton={<SkeletonBlock height={70} />}
      >
        {records => <RecordBars records={records} />}
      </SectionQueryView>
    </ChartCard>
  );
}
