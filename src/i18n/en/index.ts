export { accounts } from './accounts';
export { categories } from './categories';
export { common } from './common';
export { csv } from './csv';
export { debtSummaries } from './debtSummaries';
export { validation } from './validation';
export { chart } from './chart';
export { posting } from './posting';
