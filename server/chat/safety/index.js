export { compileRules } from './phrases.js';
export { createReplyGate } from './replyGate.js';
export { triage } from './triage.js';
