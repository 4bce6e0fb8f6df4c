import {
  formatMoney,
  formatPlainAmount,
  getCurrencySymbol,
  parseAmount,
  type Currency,
  type EntryType,
} from '@homefelt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { fontSizes } from '../../theme/metrics';
import ActionButton from '../Button/ActionButton';
import FormTextField from '../Input/FormTextField';
import SheetFooter from '../Sheet/SheetFooter';
import AppText from '../Text/AppText';
import { createAmountSchema } from './amountSchema';

export interface AmountPreset {
  label: string;
  amount: number;
}

interface AmountFormProps {
  type: EntryType;
  currency: Currency;
  fieldLabel?: string;
  /** The confirm button shows it before the parsed amount. */
  actionLabel: string;
  initialAmount?: number;
  /** Added to the typed amount. */
  baseAmount?: number;
  presets?: AmountPreset[];
  /** Describes the effect of the amount that would be submitted. */
  getHint?(amount: number): ReactNode;
  onSubmit(amount: number): void;
}

export default function AmountForm({
  type,
  currency,
  fieldLabel = 'Amount',
  actionLabel,
  initialAmount,
  baseAmount = 0,
  presets = [],
  getHint,
  onSubmit,
}: AmountFormProps): ReactNode {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createAmountSchema(type, currency, baseAmount)),
    defaultValues: {
      amount:
        initialAmount === undefined
          ? ''
          : formatPlainAmount(initialAmount, currency),
    },
  });
  const parsed = parseAmount(useWatch({ control, name: 'amount' }), currency);
  const amount = parsed.isValid ? baseAmount + parsed.amount : null;
  const handleConfirm = handleSubmit(values => onSubmit(values.amount));

  const handlePreset = (preset: AmountPreset): void =>
    setValue('amount', formatPlainAmount(preset.amount, currency), {
      shouldValidate: true,
    });

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={fieldLabel}
        hint={amount === null ? undefined : getHint?.(amount)}
        left={
          <AppText variant="cardTitle" color="foregroundSubtle">
            {getCurrencySymbol(currency)}
          </AppText>
        }
        inputMode={currency.exponent === 0 ? 'numeric' : 'decimal'}
        enterKeyHint="done"
        autoComplete="off"
        autoFocus
        selectTextOnFocus
        style={styles.input}
        onSubmitEditing={() => handleConfirm()}
      />
      {presets.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {presets.map(preset => (
            <ActionButton
              key={preset.label}
              label={preset.label}
              variant="secondary"
              size="compact"
              className="grow"
              onPress={() => handlePreset(preset)}
            />
          ))}
        </View>
      )}
      <SheetFooter>
        <ActionButton
          label={
            amount === null
              ? actionLabel
              : `${actionLabel} ${formatMoney(amount, currency)}`
          }
          // The button stays on screen while its sheet closes.
          isDisabled={formState.isSubmitting || formState.isSubmitSuccessful}
          onPress={handleConfirm}
        />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 66,
    fontSize: fontSizes.title.fontSize,
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
  },
});
