import type { DemoContext } from './demo-context.js';

export async function seedModeration(context: DemoContext): Promise<void> {
  void context;
}
