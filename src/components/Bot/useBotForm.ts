import {
  BOT_NAME_MAX_LENGTH,
  DEFAULT_DIALS,
  type BotDials,
} from '@homefelt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { SaveBotRequest } from '../../store/api/generated/bots';
import { createTextFieldSchema } from '../../utils/createTextFieldSchema';

const NEW_BOT: SaveBotRequest = { name: '', dials: DEFAULT_DIALS };

const botFormSchema = z.object({
  name: createTextFieldSchema({
    minLength: 1,
    maxLength: BOT_NAME_MAX_LENGTH,
    tooShortMessage: 'Give your bot a name.',
  }),
  dials: z.custom<BotDials>(),
});

export function useBotForm({
  name,
  dials,
} = NEW_BOT): UseFormReturn<SaveBotRequest> {
  return useForm({
    resolver: zodResolver(botFormSchema),
    defaultValues: { name, dials },
  });
}
