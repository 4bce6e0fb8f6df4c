import { MIN_IMPORT_YEAR } from '@homefelt/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coins from 'lucide-react-native/icons/coins';
import type {
  ImportOptions,
  ImportPreview,
  ImportQuestion,
} from '../../store/api/generated/imports';

export type ReadingSetting = 'columns' | ImportQuestion['kind'];

export interface AnswerChoice {
  /** Has only the key of the question's `kind`. */
  answer: ImportOptions;
  label: string;
  /** What the question's example cell means with this answer. */
  reading?: string;
}

export const QUESTION_TOPICS = {
  dateOrder: {
    icon: CalendarDays,
    name: 'Dates',
    prompt: 'Which day is this?',
    explanation: 'Either the day or the month could come first.',
  },
  year: {
    icon: Calendar,
    name: 'Year',
    prompt: 'Which year was this?',
    explanation: 'Every date without a year gets the one you choose.',
  },
  amountUnit: {
    icon: Coins,
    name: 'Amounts',
    prompt: 'How much is this buy-in?',
    explanation: 'A Poker Now ledger doesn’t say whether it counts in cents.',
  },
};

export function listAnswerChoices(question: ImportQuestion): AnswerChoice[] {
  switch (question.kind) {
    case 'dateOrder':
      return [
        {
          answer: { dateOrder: 'monthFirst' },
          label: 'Month first',
          reading: question.readings.monthFirst,
        },
        {
          answer: { dateOrder: 'dayFirst' },
          label: 'Day first',
          reading: question.readings.dayFirst,
        },
      ];
    case 'amountUnit':
      return [
        {
          answer: { amountUnit: 'cents' },
          label: 'In cents',
          reading: question.readings.cents,
        },
        {
          answer: { amountUnit: 'wholeUnits' },
          label: 'As written',
          reading: question.readings.wholeUnits,
        },
      ];
    case 'year': {
      const currentYear = new Date().getFullYear();
      return Array.from(
        { length: currentYear - MIN_IMPORT_YEAR + 1 },
        (_, index) => ({
          answer: { year: currentYear - index },
          label: String(currentYear - index),
        }),
      );
    }
  }
}

export function findAnswerChoice(
  question: ImportQuestion,
  options: ImportOptions,
): AnswerChoice | undefined {
  const { kind } = question;
  return listAnswerChoices(question).find(
    choice => choice.answer[kind] === options[kind],
  );
}

/** The step that the user went through before the one for `setting`, if any. */
export function findPreviousSetting(
  setting: ReadingSetting,
  { questions }: ImportPreview,
  options: ImportOptions,
): ReadingSetting | undefined {
  const settings: ReadingSetting[] = questions.map(question => question.kind);
  if (options.columnRoles) {
    settings.unshift('columns');
  }
  return settings[settings.indexOf(setting) - 1];
}
