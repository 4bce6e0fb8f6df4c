import type { StartListening } from '../createStore';

export function addLeagueListeners(_startListening: StartListening): void {}
