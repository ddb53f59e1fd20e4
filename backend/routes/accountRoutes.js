import { profileUpdateSchema } from '@majung/common/schemas/accountSchemas.js';
import { getOwnAccount, updateOwnAccount } from '../controllers/accountController.js';

export default [
  { method: 'get', path: '/me', access: 'user', controller: getOwnAccount },
  {
    method: 'patch',
    path: '/me',
    access: 'user',
    body: profileUpdateSchema,
    controller: updateOwnAccount,
  },
];
