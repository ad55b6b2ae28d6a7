export { accounts } from './accounts';
export { common } from './common';
export { validation } from './validation';
