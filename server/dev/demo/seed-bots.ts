import type { DemoContext } from './demo-context.js';

export async function seedBots(context: DemoContext): Promise<void> {
  void context;
}
