import type {PermissionStatus} from '../../app/services';
import type {RadioProblem} from './PillboxLink';

export const PERMISSION_PROBLEMS: Record<
  PermissionStatus,
  RadioProblem | null
> = {
  granted: null,
  requestable: 'permissionDenied',
  blocked: 'permissionDenied',
  unavailable: 'bluetoothUnsupported',
};

export const isRadioProblem = (code: string | null): code is RadioProblem =>
  code === 'bluetoothOff' ||
  code === 'bluetoothUnsupported' ||
  code === 'permissionDenied';
