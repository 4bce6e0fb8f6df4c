import type { StartListening } from '../createStore';

export function addCommunityListeners(_startListening: StartListening): void {}
