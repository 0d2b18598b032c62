import { authRoutes } from '../../../../core/contract/auth.contract';
import { write } from '../builders';

export const authApi = {
  requestCode: write(authRoutes.requestCode, []),
  showSignInCode: write(authRoutes.showSignInCode, []),
};
