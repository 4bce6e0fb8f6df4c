import type { DemoContext } from './demo-context.js';

export async function seedSessions(context: DemoContext): Promise<void> {
  void context;
}
