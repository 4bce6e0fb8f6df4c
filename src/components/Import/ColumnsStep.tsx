import { getColumnRolesError, IMPORT_COLUMN_ROLES } from '@homefelt/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import type {
  ImportColumn,
  ImportColumnRole,
} from '../../store/api/generated/imports';
import ActionButton from '../Button/ActionButton';
import Notice from '../Feedback/Notice';
import OptionRow from '../Input/OptionRow';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import PagedList from '../Layout/PagedList';
import ConfirmSheet from '../Sheet/ConfirmSheet';
import Sheet from '../Sheet/Sheet';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';
import { assignColumnRole } from './columnRoles';
import { COLUMN_ROLES, getColumnName } from './importLabels';
import StepLayout from './StepLayout';

const ROLE_OPTIONS: ImportColumnRole[] = [
  'ignored',
  ...IMPORT_COLUMN_ROLES.filter(role => role !== 'ignored'),
];

interface ColumnsStepProps {
  sourceName: string;
  columns: ImportColumn[];
  onSubmit(roles: ImportColumnRole[]): void;
  onBack(): void;
}

export default function ColumnsStep({
  sourceName,
  columns,
  onSubmit,
  onBack,
}: ColumnsStepProps): ReactNode {
  const [roles, setRoles] = useState(columns.map(column => column.role));
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const rolesError = getColumnRolesError(roles);
  const hasChanges = columns.some(({ role }, index) => role !== roles[index]);

  const handleSelect = (columnIndex: number, role: ImportColumnRole): void => {
    setRoles(assignColumnRole(roles, columnIndex, role));
    setEditedIndex(null);
  };

  const handleDiscard = (): void => {
    setIsConfirmingBack(false);
    onBack();
  };

  return (
    <StepLayout
      title="Columns"
      subtitle={sourceName}
      onBack={hasChanges ? () => setIsConfirmingBack(true) : onBack}
      footer={
        <ActionButton
          label="Continue"
          isDisabled={rolesError !== null}
          onPress={() => onSubmit(roles)}
        />
      }
    >
      <PagedList
        isGrouped
        data={columns}
        header={
          rolesError === null ? (
            <Notice
              icon={CircleCheck}
              color="profit"
              title="Ready to continue"
              message="Tap a column to change it."
            />
          ) : (
            <Notice
              color="highlight"
              title="What’s in each column?"
              message={rolesError}
            />
          )
        }
        renderItem={({ item: column, index }) => (
          <ListRow
            title={getColumnName(column, index)}
            subtitle={
              <AppText variant="caption" numberOfLines={1}>
                {column.sampleCells.join(' · ') || 'Empty'}
              </AppText>
            }
            right={
              <Pill
                label={COLUMN_ROLES[roles[index]].label}
                color={
                  roles[index] === 'ignored' ? 'foregroundMuted' : 'brandText'
                }
              />
            }
            hasChevron
            onPress={() => setEditedIndex(index)}
          />
        )}
      />
      <Sheet
        isOpen={editedIndex !== null}
        title={
          editedIndex === null
            ? undefined
            : `What’s in “${getColumnName(columns[editedIndex], editedIndex)}”?`
        }
        onClose={() => setEditedIndex(null)}
      >
        {editedIndex !== null && (
          <ListGroup role="radiogroup">
            {ROLE_OPTIONS.map(role => (
              <OptionRow
                key={role}
                title={COLUMN_ROLES[role].label}
                subtitle={COLUMN_ROLES[role].hint}
                isSelected={role === roles[editedIndex]}
                onPress={() => handleSelect(editedIndex, role)}
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingBack}
        title="Discard changes?"
        message="The columns you matched here will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={handleDiscard}
        onClose={() => setIsConfirmingBack(false)}
      />
    </StepLayout>
  );
}
