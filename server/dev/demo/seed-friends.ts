import type { DemoContext } from './demo-context.js';

export async function seedFriends(context: DemoContext): Promise<void> {
  void context;
}
