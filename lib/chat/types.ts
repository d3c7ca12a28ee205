import type { Schemas } from '../api/types';

export type Thread = Schemas['ChatThread'];
export type Message = Schemas['ChatMessage'];
