import type { DemoContext } from './demo-context.js';

export async function seedMatches(context: DemoContext): Promise<void> {
  void context;
}
