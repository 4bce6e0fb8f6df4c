import type { StartListening } from '../createStore';

export function addPlayListeners(_startListening: StartListening): void {}
