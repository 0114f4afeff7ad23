import {getErrorMessage} from '../../features/forms/errorMessages';
import {Notice} from '../../shared/ui/Notice';
import {showToast} from '../../shared/ui/ToastHost';
import {useAnnouncement} from '../../shared/ui/useAnnouncement';

type ErrorNoticeProps = {
  error: Error | null | undefined;
  messagesByStatus?: Partial<Record<number, string>>;
};

export const ErrorNotice = ({error, messagesByStatus}: ErrorNoticeProps) => {
  const message = error ? getErrorMessage(error, messagesByStatus) : undefined;
  useAnnouncement(message);
  return message === undefined ? null : (
    <Notice tone="danger" icon="circleAlert" message={message} />
  );
};

/** For a command that has no form or sheet to show its error in. */
export const showErrorToast = (error: unknown): void =>
  showToast('danger', getErrorMessage(error));
