import type { StartListening } from '../createStore';

export function addPlayerListeners(_startListening: StartListening): void {}
