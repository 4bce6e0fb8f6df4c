import { DIAL_KEYS, DIAL_MAX } from '@homefelt/domain';
import Bot from 'lucide-react-native/icons/bot';
import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { SaveBotRequest } from '../../store/api/generated/bots';
import FormTextField from '../Input/FormTextField';
import ValueSlider from '../Input/ValueSlider';
import Card from '../Layout/Card';
import ScreenScrollView from '../Layout/ScreenScrollView';
import { DIAL_LABELS } from './botText';
import DifficultyMeter from './DifficultyMeter';

export default function BotFields({
  control,
}: {
  control: Control<SaveBotRequest>;
}): ReactNode {
  const dials = useWatch({ control, name: 'dials' });
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  return (
    <>
      {/* The meter does not scroll, so with a keyboard it would crowd out the name. */}
      {!isKeyboardVisible && (
        <View className="px-5 pb-3">
          <DifficultyMeter dials={dials} />
        </View>
      )}
      <ScreenScrollView>
        <FormTextField
          control={control}
          name="name"
          label="Bot name"
          isLabelHidden
          placeholder="Name your bot"
          icon={Bot}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Card isPadded={false} className="gap-1.5 px-4 pb-1 pt-3.5">
          {DIAL_KEYS.map(key => (
            <Controller
              key={key}
              control={control}
              name={`dials.${key}`}
              render={({ field }) => (
                <ValueSlider
                  label={DIAL_LABELS[key]}
                  value={field.value}
                  maxValue={DIAL_MAX}
                  onChange={field.onChange}
                />
              )}
            />
          ))}
        </Card>
      </ScreenScrollView>
    </>
  );
}
