import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ImportWarning } from '../../store/api/generated/imports';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';

export default function ImportWarningRow({
  warning,
}: {
  warning: ImportWarning;
}): ReactNode {
  return (
    <View accessible className="gap-1 px-3.5 py-3">
      <View className="flex-row items-center justify-between gap-3">
        <AppText weight="semibold">Row {warning.rowNumber}</AppText>
        {warning.isLeftOut ? (
          <Pill label="Left out" color="loss" />
        ) : (
          <Pill label="Note" color="highlight" />
        )}
      </View>
      <AppText variant="caption">{warning.message}</AppText>
    </View>
  );
}
