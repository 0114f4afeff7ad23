import {useCommand} from '../../features/forms/useCommand';
import {useSession} from '../../features/session/sessionContext';
import {showErrorToast} from '../feedback/ErrorNotice';

export const useFinishOnboarding = (): (() => void) => {
  const session = useSession();
  return useCommand(() => session.completeOnboarding(), {
    onError: showErrorToast,
  }).run;
};
