import type { StartListening } from '../createStore';

export function addChatListeners(_startListening: StartListening): void {}
