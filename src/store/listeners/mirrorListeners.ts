import type { StartListening } from '../createStore';

export function addMirrorListeners(_startListening: StartListening): void {}
