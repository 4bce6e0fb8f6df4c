import {
  BOT_NAME_MAX_LENGTH,
  DEFAULT_DIALS,
  type BotDials,
} from '@homefelt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { SaveBotRequest } from '../../store/api/generated/bots';

const NEW_BOT: SaveBotRequest = { name: '', dials: DEFAULT_DIALS };

const botFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give your bot a name.')
    .refine(
      name => [...name].length <= BOT_NAME_MAX_LENGTH,
      `Use up to ${BOT_NAME_MAX_LENGTH} characters.`,
    ),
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
