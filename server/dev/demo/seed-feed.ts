import type { DemoContext } from './demo-context.js';

export async function seedFeed(context: DemoContext): Promise<void> {
  void context;
}
