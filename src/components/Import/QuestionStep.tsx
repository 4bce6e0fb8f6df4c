import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type {
  ImportOptions,
  ImportQuestion,
} from '../../store/api/generated/imports';
import HexMedal from '../Artwork/HexMedal';
import ActionButton from '../Button/ActionButton';
import OptionRow from '../Input/OptionRow';
import Card from '../Layout/Card';
import PagedList from '../Layout/PagedList';
import AppText from '../Text/AppText';
import {
  findAnswerChoice,
  listAnswerChoices,
  QUESTION_TOPICS,
} from './importQuestions';
import StepLayout from './StepLayout';

interface QuestionStepProps {
  sourceName: string;
  question: ImportQuestion;
  options: ImportOptions;
  onAnswer(answer: ImportOptions): void;
  onBack(): void;
}

export default function QuestionStep({
  sourceName,
  question,
  options,
  onAnswer,
  onBack,
}: QuestionStepProps): ReactNode {
  const [selectedChoice, setSelectedChoice] = useState(
    findAnswerChoice(question, options),
  );
  const { icon, name, prompt, explanation } = QUESTION_TOPICS[question.kind];

  const header = (
    <>
      <Card variant="hero" className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="caption">Written as</AppText>
          <AppText variant="title" isTabular numberOfLines={2}>
            {question.cellText}
          </AppText>
        </View>
        <HexMedal icon={icon} size={56} />
      </Card>
      <View className="mt-2 gap-1">
        <AppText variant="cardTitle" role="heading">
          {prompt}
        </AppText>
        <AppText color="foregroundMuted">{explanation}</AppText>
      </View>
    </>
  );

  return (
    <StepLayout
      title={name}
      subtitle={sourceName}
      onBack={onBack}
      footer={
        <ActionButton
          label="Continue"
          isDisabled={!selectedChoice}
          onPress={() => selectedChoice && onAnswer(selectedChoice.answer)}
        />
      }
    >
      <PagedList
        isGrouped
        data={listAnswerChoices(question)}
        header={header}
        renderItem={({ item: choice }) => (
          <OptionRow
            title={choice.reading ?? choice.label}
            subtitle={choice.reading && choice.label}
            isSelected={choice.label === selectedChoice?.label}
            onPress={() => setSelectedChoice(choice)}
          />
        )}
      />
    </StepLayout>
  );
}
