import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/rootStack';
import type { HistoryImport } from '../../store/api/generated/imports';
import { colors } from '../../theme/colors';
import { formatInteger } from '../../utils/formatCount';
import EmptyIllustration from '../Artwork/EmptyIllustration';
import ActionButton from '../Button/ActionButton';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import ScreenHeader from '../Layout/ScreenHeader';
import ScreenLayout from '../Layout/ScreenLayout';
import ScreenScrollView from '../Layout/ScreenScrollView';
import StatStrip from '../Layout/StatStrip';
import AppText from '../Text/AppText';
import { getSourceName } from './importLabels';
import UndoImportSheet from './UndoImportSheet';

interface DoneStepProps {
  leagueId: string;
  historyImport: HistoryImport;
  onRestart(): void;
}

export default function DoneStep({
  leagueId,
  historyImport,
  onRestart,
}: DoneStepProps): ReactNode {
  const navigation =
    useNavigation<ScreenProps<'ImportHistory'>['navigation']>();
  const isOffline = useIsOffline();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const { fileName, sessionCount, resultCount, guestCount } = historyImport;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Import history"
          subtitle={getSourceName(fileName)}
        />
      }
      footer={
        <ActionButton
          label="See standings"
          onPress={() =>
            navigation.popTo('LeagueArchive', {
              leagueId,
              section: 'allTime',
            })
          }
        />
      }
    >
      <ScreenScrollView>
        <View className="mb-2 grow items-center justify-center gap-1">
          <EmptyIllustration icon={Check} color={colors.profit} />
          <AppText variant="title" role="heading" className="text-center">
            It’s in the books
          </AppText>
          <AppText color="foregroundMuted" className="text-center">
            These nights now count in the all-time standings and in everyone’s
            stats.
          </AppText>
        </View>
        <StatStrip
          stats={[
            { label: 'Sessions', value: formatInteger(sessionCount) },
            { label: 'Results', value: formatInteger(resultCount) },
            { label: 'New guests', value: formatInteger(guestCount) },
          ]}
        />
        <ListGroup>
          <ListRow
            icon={FilePlus}
            title="Import another file"
            onPress={onRestart}
          />
          <ListRow
            icon={Undo2}
            iconColor="loss"
            title="Undo import"
            titleColor="loss"
            hasChevron={false}
            subtitle={isOffline && 'Needs a connection'}
            isDisabled={isOffline}
            onPress={() => setIsConfirmingUndo(true)}
          />
        </ListGroup>
      </ScreenScrollView>
      <UndoImportSheet
        leagueId={leagueId}
        historyImport={historyImport}
        isOpen={isConfirmingUndo}
        onClose={() => setIsConfirmingUndo(false)}
        onUndone={onRestart}
      />
    </ScreenLayout>
  );
}
