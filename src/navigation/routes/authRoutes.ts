import type { StackScreenProps } from '@react-navigation/stack';
import type { SentCode } from '../../hooks/auth/useCodeRequest';

export type AuthRouteParams = {
  SignIn: undefined;
  CodeEntry: SentCode;
};

export type AuthScreenProps<Name extends keyof AuthRouteParams> = StackScreenProps<AuthRouteParams, Name>;
