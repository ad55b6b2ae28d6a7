export { accounts } from './accounts';
export { common } from './common';
export { csv } from './csv';
export { debtSummaries } from './debtSummaries';
export { validation } from './validation';
