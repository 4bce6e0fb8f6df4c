import type { ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import SegmentedControl from '../Input/SegmentedControl';
import ValueSlider from '../Input/ValueSlider';
import { SIZE_PRESETS, type BetSize, type RaiseRange } from './betSizing';

const PRESET_OPTIONS = SIZE_PRESETS.map(({ label, potFraction }) => ({
  label,
  value: potFraction,
}));

interface BetSizePickerProps {
  betSize: BetSize;
  raiseTo: number;
  range: RaiseRange;
  onChange(betSize: BetSize): void;
}

export default function BetSizePicker({
  betSize,
  raiseTo,
  range,
  onChange,
}: BetSizePickerProps): ReactNode {
  const { haptics } = useServices();

  const handlePresetChange = (potFraction: number): void => {
    haptics.trigger('selection');
    onChange({ kind: 'preset', potFraction });
  };

  return (
    <>
      <SegmentedControl
        label="Bet size presets"
        options={PRESET_OPTIONS}
        value={betSize.kind === 'preset' ? betSize.potFraction : null}
        onChange={handlePresetChange}
      />
      <ValueSlider
        label="Bet size"
        isLabelHidden
        value={raiseTo}
        minValue={range.minRaiseTo}
        maxValue={range.maxRaiseTo}
        onChange={value => onChange({ kind: 'slider', value })}
      />
    </>
  );
}
