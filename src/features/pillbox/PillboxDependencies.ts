import type {Services} from '../../app/services';
import type {AccountStore} from '../storage/AccountStore';
import type {PillboxLink} from './PillboxLink';

export type PillboxDependencies = Pick<
  Services,
  'permissions' | 'lifecycle' | 'logError'
> & {store: AccountStore; link: PillboxLink};
