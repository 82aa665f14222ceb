import type { StackParams } from './types';

// Types `useNavigation()` in features, which do not import this directory.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
