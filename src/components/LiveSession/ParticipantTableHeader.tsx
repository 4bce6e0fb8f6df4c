import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../Text/AppText';
import { COLUMN_LABELS, type TableLayout } from './useTableLayout';

function ParticipantTableHeader({
  layout,
}: {
  layout: TableLayout;
}): ReactNode {
  return (
    <View aria-hidden className="flex-row px-3.5 py-2.5">
      {!layout.isStacked && <AppText variant="caption">Player</AppText>}
      <View className="ml-auto max-w-full flex-row">
        {COLUMN_LABELS.map((label, index) => (
          <AppText
            key={label}
            variant="caption"
            className="shrink text-right"
            style={{ width: layout.columnWidths[index] }}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export default memo(ParticipantTableHeader);
