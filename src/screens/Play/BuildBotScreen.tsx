import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import BotFields from '../../components/Bot/BotFields';
import DeleteBotButton from '../../components/Bot/DeleteBotButton';
import { useBotForm } from '../../components/Bot/useBotForm';
import ActionButton from '../../components/Button/ActionButton';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import DiscardGuard from '../../components/Sheet/DiscardGuard';
import { useGoBackWhenFinished } from '../../hooks/useGoBackWhenFinished';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/rootStack';
import { getErrorMessage } from '../../store/api/apiError';
import { useSaveBotMutation } from '../../store/api/botEndpoints';
import { showErrorToast } from '../../utils/toasts';

export default function BuildBotScreen({
  navigation,
  route,
}: ScreenProps<'BuildBot'>): ReactNode {
  const bot = route.params?.bot;
  // One id for the screen's lifetime, so a retried save cannot add a second bot.
  const [botId] = useState(() => bot?.id ?? createUuid());
  const [isFinished, setIsFinished] = useState(false);
  const { control, formState, getValues, handleSubmit } = useBotForm(bot);
  const [saveBot] = useSaveBotMutation();
  const isOffline = useIsOffline();

  useGoBackWhenFinished(isFinished);

  const handleSave = handleSubmit(async saveBotRequest => {
    const { error } = await saveBot({ botId, saveBotRequest });
    if (error) {
      showErrorToast(getErrorMessage(error));
    } else {
      setIsFinished(true);
    }
  });

  const handlePlay = (): void => {
    const { name, dials } = getValues();
    navigation.navigate('TrainingMatch', {
      opponent: { kind: 'custom', name: name.trim() || 'Your bot', dials },
    });
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Build-a-Bot"
          right={
            bot && (
              <DeleteBotButton
                bot={bot}
                onDeleted={() => setIsFinished(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          <ConnectionHint action={bot ? 'Saving or deleting' : 'Saving'} />
          <View className="flex-row gap-3">
            <ActionButton
              label="Play"
              variant="secondary"
              className="flex-1"
              isDisabled={formState.isSubmitting}
              onPress={handlePlay}
            />
            <ActionButton
              label="Save bot"
              className="flex-[2]"
              isDisabled={isOffline}
              isSubmitting={formState.isSubmitting}
              onPress={handleSave}
            />
          </View>
        </>
      }
    >
      <BotFields control={control} />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isFinished} />
    </ScreenLayout>
  );
}
