import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import type {
  ImportOptions,
  ImportPreview,
} from '../../store/api/generated/imports';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import SectionHeading from '../Text/SectionHeading';
import {
  findAnswerChoice,
  QUESTION_TOPICS,
  type ReadingSetting,
} from './importQuestions';

interface ReadingSettingsProps {
  preview: ImportPreview;
  options: ImportOptions;
  onEdit(setting: ReadingSetting): void;
}

export default function ReadingSettings({
  preview: { columns, questions },
  options,
  onEdit,
}: ReadingSettingsProps): ReactNode {
  if (columns.length === 0 && questions.length === 0) {
    return null;
  }
  const usedColumns = columns.filter(column => column.role !== 'ignored');

  return (
    <>
      <SectionHeading title="How it’s read" />
      <ListGroup>
        {columns.length > 0 && (
          <ListRow
            icon={Columns3}
            title="Columns"
            subtitle={`${usedColumns.length} of ${columns.length} used`}
            onPress={() => onEdit('columns')}
          />
        )}
        {questions.map(question => (
          <ListRow
            key={question.kind}
            icon={QUESTION_TOPICS[question.kind].icon}
            title={QUESTION_TOPICS[question.kind].name}
            subtitle={findAnswerChoice(question, options)?.label}
            onPress={() => onEdit(question.kind)}
          />
        ))}
      </ListGroup>
    </>
  );
}
