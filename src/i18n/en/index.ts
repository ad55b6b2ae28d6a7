export { accounts } from './accounts';
export { common } from './common';
export { csv } from './csv';
export { validation } from './validation';
