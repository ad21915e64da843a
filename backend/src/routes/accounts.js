export { register } from '../services/accounts/registration.js';
export { login, logout } from '../services/accounts/sign-in.js';
export { getMe } from '../services/accounts/users.js';
