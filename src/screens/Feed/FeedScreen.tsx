import type { ReactNode } from 'react';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import TabHeader from '../../components/Layout/TabHeader';

export default function FeedScreen(): ReactNode {
  return (
    <ScreenLayout header={<TabHeader title="Feed" />}>{null}</ScreenLayout>
  );
}
