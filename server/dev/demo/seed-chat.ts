import { randomUUID } from 'node:crypto';
import { MessagesService } from '../../src/chat/messages.service.js';
import { ReadMarkersService } from '../../src/chat/read-markers.service.js';
import { addMilliseconds, MINUTE_MS } from '../../src/clock/durations.js';
import type { DemoContext, DemoPlayerName } from './demo-context.js';
import {
  type DemoLeague,
  OFFICE_GAME,
  SUNDAY_SHARKS,
  THURSDAY_GAME,
} from './demo-leagues.js';

type DemoMessage = [
  ageMinutes: number,
  author: DemoPlayerName,
  likeCount: number,
  text: string,
];

const THURSDAY_MESSAGES: DemoMessage[] = [
  [
    4400,
    'Dutch',
    0,
    'Found a green chip in my jacket. Whose night did I ruin?',
  ],
  [4390, 'RiverRat', 3, 'So that is why we counted three times.'],
  [1700, 'Priya', 0, 'Same time this week?'],
  [1690, 'RiverRat', 1, 'Same time. I fixed the wobbly chair.'],
  [290, 'Theo', 0, 'Who is in tonight? I have the good chips.'],
  [288, 'Maya', 4, 'In. Bringing tacos, paid for by BigSlick.'],
  [283, 'BigSlick', 1, 'One bad month and nobody lets it go'],
  [282, 'RiverRat', 3, 'It was a very bad month'],
  [281, 'RiverRat', 0, 'Door is open from seven'],
  [260, 'NitQueen', 2, 'I might even play a hand this week'],
  [150, 'Theo', 0, 'Parking now'],
  [149, 'Theo', 0, 'Deal me in'],
];

const SUNDAY_MESSAGES: DemoMessage[] = [
  [3000, 'Maya', 2, 'Six confirmed for Sunday. One seat left.'],
  [2950, 'RiverRat', 1, 'Mine. I am due.'],
  [2940, 'Marcus', 4, 'You said that last Sunday'],
];

const OFFICE_MESSAGES: DemoMessage[] = [
  [1500, 'Priya', 4, 'Booked the big meeting room as “risk workshop”.'],
  [1480, 'RiverRat', 2, 'Technically true'],
];

async function seedMessages(
  { app, clock, now, userIds }: DemoContext,
  league: DemoLeague,
  messages: DemoMessage[],
): Promise<void> {
  const messagesService = app.get(MessagesService);
  for (const [ageMinutes, author, likeCount, text] of messages) {
    clock.setTime(addMilliseconds(now, -ageMinutes * MINUTE_MS));
    const id = randomUUID();
    await messagesService.createMessage(userIds[author], league.id, {
      id,
      text,
    });
    await app
      .get(ReadMarkersService)
      .markMessageRead(userIds[author], league.id, id);

    const likerNames = league.otherMembers
      .filter(name => name !== author)
      .slice(0, likeCount);
    for (const name of likerNames) {
      await messagesService.setLike(userIds[name], league.id, id, true);
    }
  }
}

export async function seedChat(context: DemoContext): Promise<void> {
  await seedMessages(context, THURSDAY_GAME, THURSDAY_MESSAGES);
  await seedMessages(context, SUNDAY_SHARKS, SUNDAY_MESSAGES);
  await seedMessages(context, OFFICE_GAME, OFFICE_MESSAGES);
}
