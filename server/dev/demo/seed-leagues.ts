import type { DemoContext } from './demo-context.js';

export async function seedLeagues(context: DemoContext): Promise<void> {
  void context;
}
