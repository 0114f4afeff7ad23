import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {useSession} from '../../features/session/sessionContext';

export const useSyncRefreshControl = () => {
  const session = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshData = async () => {
    setIsRefreshing(true);
    await session.syncAll();
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshData()}
    />
  );
};
