export { getOperator, saveOperator } from '../services/admin/operator.js';
