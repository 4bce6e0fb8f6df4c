import type { StartListening } from '../createStore';

export function addSessionListeners(_startListening: StartListening): void {}
