import type { DemoContext } from './demo-context.js';

export async function seedChat(context: DemoContext): Promise<void> {
  void context;
}
